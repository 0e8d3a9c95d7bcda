import { useTranslation } from "react-i18next";

import Card from "../../../components/common/Card";
import CodePanel from "../../../components/common/CodePanel";
import EmptyState from "../../../components/common/EmptyState";
import Notice from "../../../components/common/Notice";
import QueryState from "../../../components/common/QueryState";
import RowGroup from "../../../components/common/RowGroup";
import ScrollContent from "../../../components/common/ScrollContent";
import Section from "../../../components/common/Section";
import { useAgency, useHasPermission } from "../../../stores/session";
import IncomingRequestCard from "./IncomingRequestCard";
import PartnerRow from "./PartnerRow";
import isIncomingRequest from "./isIncomingRequest";

function PartnerSection({ title, partnerships, onShowProperties }) {
  if (partnerships.length === 0) return null;
  return (
    <Section title={title} count={partnerships.length}>
      <RowGroup>
        {partnerships.map((partnership) => (
          <PartnerRow
            key={partnership.id}
            partnership={partnership}
            onShowProperties={onShowProperties}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export default function PartnerList({ query, onInvite, onShowProperties }) {
  const { t } = useTranslation();
  const { name, code } = useAgency();
  const isAdmin = useHasPermission("administration");
  const incoming = query.items.filter(isIncomingRequest);
  const active = query.items.filter(({ status }) => status === "active");
  const outgoing = query.items.filter(
    ({ status, direction }) => status === "pending" && direction === "outgoing",
  );

  return (
    <ScrollContent onRefresh={query.refresh}>
      <QueryState query={query}>
        {(partnerships) =>
          partnerships.length === 0 && (
            <EmptyState
              icon="git-network-outline"
              title={t("sharing.partners.emptyTitle")}
              message={t("sharing.partners.emptyMessage")}
              actionLabel={t("sharing.invite.open")}
              actionIcon="add"
              onAction={isAdmin ? onInvite : undefined}
            />
          )
        }
      </QueryState>
      {incoming.length > 0 && (
        <Section title={t("sharing.partners.incoming")} count={incoming.length}>
          {incoming.map((partnership) => (
            <IncomingRequestCard key={partnership.id} partnership={partnership} />
          ))}
        </Section>
      )}
      <PartnerSection
        title={t("sharing.partners.active")}
        partnerships={active}
        onShowProperties={onShowProperties}
      />
      <PartnerSection title={t("sharing.partners.outgoing")} partnerships={outgoing} />
      {isAdmin ? (
        <Section title={t("sharing.ownCode.title")}>
          <Card>
            <CodePanel
              code={code}
              note={t("sharing.ownCode.note")}
              shareLabel={t("sharing.ownCode.share")}
              shareMessage={t("sharing.ownCode.message", { name, code })}
            />
          </Card>
        </Section>
      ) : (
        <Notice
          tone="primary"
          icon="information-circle-outline"
          message={t("sharing.partners.adminOnly")}
        />
      )}
    </ScrollContent>
  );
}
