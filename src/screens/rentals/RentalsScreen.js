import { useState } from "react";
import { useWindowDimensions } from "react-native";

import FloatingButton from "../../components/common/FloatingButton";
import PeriodStepper from "../../components/common/PeriodStepper";
import Screen from "../../components/common/Screen";
import SegmentedControl from "../../components/common/SegmentedControl";
import { buildOptions } from "../../i18n/buildOptions";
import useTextContext from "../../i18n/useTextContext";
import { addPeriodMonths, toPeriod } from "../../utils/dates";
import { capitalizeText } from "../../utils/text";
import ChargeGrid from "./grid/ChargeGrid";
import LeaseList from "./leases/LeaseList";
import StatementList from "./settlements/StatementList";

const SECTIONS = ["charges", "leases", "settlements"];
// Below this width the title leaves no room for the month's full name.
const FULL_MONTH_MIN_WIDTH = 375;

export default function RentalsScreen({ navigation }) {
  const { t, getToday, formatPeriod, formatPattern } = useTextContext();
  const { width } = useWindowDimensions();
  const [section, setSection] = useState("charges");
  const [monthOffset, setMonthOffset] = useState(0);
  const period = addPeriodMonths(toPeriod(getToday()), monthOffset);
  const openForm = () => navigation.navigate("LeaseForm", {});

  const periodStepper = (
    <PeriodStepper
      label={
        width < FULL_MONTH_MIN_WIDTH
          ? capitalizeText(formatPattern(`${period}-01`, "MMM yyyy"))
          : formatPeriod(period)
      }
      onPrevious={() => setMonthOffset(monthOffset - 1)}
      onNext={() => setMonthOffset(monthOffset + 1)}
    />
  );

  return (
    <Screen
      title={t("navigation.tabs.Rentals")}
      headerRight={section === "charges" && periodStepper}
      headerContent={
        <SegmentedControl
          inverse
          label={t("navigation.tabs.Rentals")}
          options={buildOptions(t, "rentals.sections", SECTIONS)}
          value={section}
          onChange={setSection}
        />
      }
      floatingButton={
        section !== "settlements" && (
          <FloatingButton label={t("rentals.form.newTitle")} onPress={openForm} />
        )
      }
    >
      {section === "charges" && <ChargeGrid period={period} onAddLease={openForm} />}
      {section === "leases" && <LeaseList onAddLease={openForm} />}
      {section === "settlements" && <StatementList onShowCharges={() => setSection("charges")} />}
    </Screen>
  );
}
