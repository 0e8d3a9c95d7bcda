import { useEffect, useState } from "react";

import { useServices } from "../services/ServicesContext";
import { SessionContext } from "../stores/session";
import { createDataRuntime } from "./createDataRuntime";
import { DataContext } from "./DataContext";

export default function DataProvider({ children }) {
  const services = useServices();
  const [runtime] = useState(() => createDataRuntime(services));

  useEffect(() => runtime.start(), [runtime]);

  return (
    <DataContext value={runtime}>
      <SessionContext value={runtime.session}>{children}</SessionContext>
    </DataContext>
  );
}
