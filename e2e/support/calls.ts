import { SourceMap } from 'node:module';
import type { Page } from '@playwright/test';

/** Gives the source file of each place in a script. */
const sourcesOf = async (page: Page, url: string) => {
  const code = await (await page.request.get(url)).text();
  const map = new SourceMap(
    await (await page.request.get(`${url}.map`)).json(),
  );
  const lineStarts = [0, ...[...code.matchAll(/\n/g)].map(at => at.index + 1)];
  return (offset: number) => {
    const line = lineStarts.findLastIndex(start => start <= offset);
    const entry = map.findEntry(line, offset - (lineStarts[line] ?? 0));
    return 'originalSource' in entry ? entry.originalSource : '';
  };
};

/** The source files that run during an action, each with the calls of its busiest function. */
export const watchCalls = async (page: Page) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Profiler.enable');
  await devTools.send('Profiler.startPreciseCoverage', { callCount: true });
  const scripts: Record<string, ReturnType<typeof sourcesOf>> = {};

  return async (action: () => Promise<unknown>) => {
    await devTools.send('Profiler.takePreciseCoverage');
    await action();
    const { result } = await devTools.send('Profiler.takePreciseCoverage');
    const calls: Record<string, number> = {};
    for (const { url, functions } of result) {
      if (!url.endsWith('.js')) continue;
      const sourceAt = await (scripts[url] ??= sourcesOf(page, url));
      for (const { startOffset, endOffset, count } of functions.flatMap(
        each => each.ranges,
      )) {
        // The script itself only lists its modules.
        if (count === 0 || startOffset === 0) continue;
        const file = sourceAt(endOffset - 1);
        calls[file] = Math.max(calls[file] ?? 0, count);
      }
    }
    return calls;
  };
};
