import { useEffect, useRef, useState } from "react";

import { type Action, useAction } from "../actions/useAction";
import { useMoney } from "../money/useMoney";
import type { Filter } from "../statement/filter";
import { type ExportFormat, exportStatement } from "./exportStatement";

/** An export with its progress. It stops, quietly, when its screen closes. */
export function useExport(
  filter: Filter,
  onDone: () => void,
): Action<[ExportFormat]> & { progress: number } {
  const money = useMoney();
  const [progress, onProgress] = useState(0);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const action = useAction(async (format: ExportFormat) => {
    const { signal } = (running.current = new AbortController());
    onProgress(0);
    try {
      await exportStatement(format, { filter, money, signal, onProgress });
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  }, onDone);
  return { ...action, progress };
}
