import { Children, Fragment } from "react";

import Card from "./Card";
import Divider from "./Divider";

/** One card of rows with inset dividers. */
export default function RowGroup({ dividerInset, style, children }) {
  return (
    <Card padded={false} style={style}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={dividerInset} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
