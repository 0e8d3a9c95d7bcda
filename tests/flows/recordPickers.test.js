import { render, screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";

import OverlayProvider from "../../src/components/modals/OverlayProvider";
import MemberPickerField from "../../src/components/records/MemberPickerField";
import PropertyPickerField from "../../src/components/records/PropertyPickerField";
import LocaleProvider from "../../src/i18n/LocaleProvider";
import DataProvider from "../../src/offline/DataProvider";
import { ServicesContext } from "../../src/services/ServicesContext";
import { useSession } from "../../src/stores/session";
import {
  createAgency,
  press,
  seedProperty,
  typeInto,
  waitForNoText,
  waitForText,
} from "../support";
import { allowUpdatesOutsideAct } from "../support/allowUpdatesOutsideAct";
import { createDevice } from "../support/createDevice";

function PickerForm({ Picker, storage }) {
  const { control } = useForm({ defaultValues: { recordId: null } });
  const { agency } = useSession();
  return (
    <LocaleProvider agency={agency} storage={storage}>
      <OverlayProvider>
        {agency && <Picker control={control} name="recordId" label="Registro" />}
      </OverlayProvider>
    </LocaleProvider>
  );
}

async function openPicker(Picker, agency) {
  const { services } = await createDevice({ member: agency.admin });
  allowUpdatesOutsideAct();
  render(
    <ServicesContext value={services}>
      <DataProvider>
        <PickerForm Picker={Picker} storage={services.storage} />
      </DataProvider>
    </ServicesContext>,
  );
  await press("Registro");
}

test("the property picker searches by address and shows the selection", async () => {
  const agency = await createAgency();
  await seedProperty(agency, { address: "Gorriti 4820" });
  await seedProperty(agency, { address: "Güemes 310", unitNumber: "4 B" });
  await openPicker(PropertyPickerField, agency);
  await waitForText("Gorriti 4820");

  await typeInto("Buscar", "guemes");
  await waitForNoText("Gorriti 4820");
  await press(/Güemes 310/);

  expect(screen.getByLabelText("Registro")).toHaveAccessibilityValue({ text: "Güemes 310, 4 B" });
});

test("the member picker selects a colleague", async () => {
  const agency = await createAgency();
  await agency.addMember("agent");
  await openPicker(MemberPickerField, agency);

  await press(/Martín Sosa/);

  expect(screen.getByLabelText("Registro")).toHaveAccessibilityValue({ text: "Martín Sosa" });
});
