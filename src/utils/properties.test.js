import vectors from "../../test-vectors/status-transitions.json";
import { getAllowedStatuses } from "./properties";

test.each(vectors)(
  "lists the next statuses of $status for $operation",
  ({ expected, ...property }) => {
    expect(getAllowedStatuses(property)).toEqual(expected);
  },
);
