import { useState } from "react";
import { useTranslation } from "react-i18next";

import SectionTabs from "../../../components/common/SectionTabs";
import TimelineSection from "../../../components/records/TimelineSection";
import CallsSection from "../../calls/CallsSection";
import ClientInfoSection from "./ClientInfoSection";

export default function ClientTabs({ client }) {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState("activity");
  const tabs = [
    {
      value: "activity",
      label: t("clients.detail.tabs.activity"),
      content: <TimelineSection clientId={client.id} />,
    },
    { value: "calls", label: t("calls.title"), content: <CallsSection clientId={client.id} /> },
    {
      value: "details",
      label: t("clients.detail.tabs.details"),
      content: <ClientInfoSection client={client} />,
    },
  ];

  return <SectionTabs tabs={tabs} value={selectedTab} onChange={setSelectedTab} />;
}
