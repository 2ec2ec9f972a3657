import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

const SERIOUS_IMPACTS = ["serious", "critical"];

const findSeriousViolations = async (page) => {
  const { violations } = await new AxeBuilder({ page })
    // Runs inside the page, where the default mode opens a second page for every check.
    .setLegacyMode()
    .options({ resultTypes: ["violations"], preload: false })
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ rule: id, html, failureSummary })),
    );
};

/** Polls, because text has a low contrast while it fades in. */
const expectNoSeriousViolations = (page) =>
  expect.poll(() => findSeriousViolations(page), { timeout: 30_000 }).toEqual([]);

export default expectNoSeriousViolations;
