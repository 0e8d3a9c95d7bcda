import Card from "../../../components/common/Card";
import Screen from "../../../components/common/Screen";
import ScrollContent from "../../../components/common/ScrollContent";
import PartialRecordNotice from "../../../components/records/PartialRecordNotice";
import ClientActions from "./ClientActions";
import ClientIdentity from "./ClientIdentity";
import ClientInfoSection from "./ClientInfoSection";

/** What the phone knows offline about a client that it has never loaded in full. */
export default function CompactClientDetail({ client, onRetry }) {
  return (
    <Screen headerContent={<ClientIdentity client={client} />}>
      <ScrollContent overlap>
        <Card>
          <ClientActions client={client} />
        </Card>
        <ClientInfoSection client={client} />
        <PartialRecordNotice onRetry={onRetry} />
      </ScrollContent>
    </Screen>
  );
}
