import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAds } from "../../api/ads";
import EmptyState from "../../components/common/EmptyState";
import FloatingButton from "../../components/common/FloatingButton";
import PagedList from "../../components/common/PagedList";
import Screen from "../../components/common/Screen";
import SegmentedControl from "../../components/common/SegmentedControl";
import CurrencyTotals from "../../components/records/CurrencyTotals";
import { buildOptions } from "../../i18n/buildOptions";
import useFormatters from "../../i18n/useFormatters";
import AdRow from "./AdRow";
import AdSheet from "./AdSheet";

const STATES = ["running", "endingSoon", "finished"];

export default function AdsScreen() {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const [state, setState] = useState("running");
  const [sheetProps, setSheetProps] = useState(null);
  const editAd = useCallback((ad) => setSheetProps({ ad }), []);
  const query = useAds({ state });
  const addAd = () => setSheetProps({});

  return (
    <Screen
      title={t("ads.entry.title")}
      headerContent={
        <SegmentedControl
          inverse
          label={t("ads.stateLabel")}
          options={buildOptions(t, "ads.states", STATES)}
          value={state}
          onChange={setState}
        />
      }
      floatingButton={<FloatingButton label={t("ads.newTitle")} onPress={addAd} />}
    >
      <PagedList
        query={query}
        header={<CurrencyTotals isListHeader label={t("ads.total")} totals={query.totals} />}
        title={t("ads.count", { count: query.totalCount, total: formatCount(query.totalCount) })}
        renderItem={({ item: ad }) => <AdRow showsProperty ad={ad} onPress={editAd} />}
        emptyState={
          <EmptyState
            icon="megaphone-outline"
            title={t(`ads.empty.${state}.title`)}
            message={t(`ads.empty.${state}.message`)}
            actionIcon="add"
            actionLabel={t("ads.add")}
            onAction={addAd}
          />
        }
      />
      {sheetProps && <AdSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </Screen>
  );
}
