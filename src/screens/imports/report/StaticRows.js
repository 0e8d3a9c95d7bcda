import ExpandableRows from "../../../components/common/ExpandableRows";

/** ExpandableRows for an array that is already complete. */
export default function StaticRows({ items, renderRow }) {
  return <ExpandableRows query={{ items, loadMore() {} }} renderRow={renderRow} />;
}
