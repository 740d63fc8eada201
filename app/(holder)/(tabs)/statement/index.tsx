import { type ReactNode, useState } from "react";

import { StatementList } from "@/components/statement/StatementList";
import { StatementToolbar } from "@/components/statement/StatementToolbar";
import { NO_FILTER } from "@/lib/statement/filter";

export default function Statement(): ReactNode {
  const [filter, setFilter] = useState(NO_FILTER);
  return (
    <>
      <StatementToolbar filter={filter} onChange={setFilter} />
      <StatementList filter={filter} onChange={setFilter} />
    </>
  );
}
