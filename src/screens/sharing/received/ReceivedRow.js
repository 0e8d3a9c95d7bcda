import PropertyRow from "../../../components/records/PropertyRow";

export default function ReceivedRow({ property }) {
  return <PropertyRow property={property} note={property.agency.name} />;
}
