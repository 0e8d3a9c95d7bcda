import { useTranslation } from "react-i18next";

import { useProperty } from "../../api/properties";
import QueryState from "../../components/common/QueryState";
import Screen from "../../components/common/Screen";
import EditPropertyForm from "./form/EditPropertyForm";
import NewPropertyForm from "./form/NewPropertyForm";

/** Params: `propertyId` to edit (with `photosOnly` for just its photos), or `initialValues`. */
export default function PropertyFormScreen({ route }) {
  const { t } = useTranslation();
  const { propertyId, photosOnly, initialValues } = route.params ?? {};
  const query = useProperty(propertyId);

  if (!propertyId) return <NewPropertyForm initialValues={initialValues} />;
  if (query.data) return <EditPropertyForm property={query.data} photosOnly={photosOnly} />;
  return (
    <Screen title={t("properties.form.editTitle")}>
      <QueryState query={query} padded />
    </Screen>
  );
}
