// Each check returns a description of every problem on the current page.
import { AxeBuilder } from "@axe-core/playwright";

/** Rendered background, text and fill colours that `palette` does not contain. */
export function findForeignColours(page, palette) {
  return page.evaluate((paletteColours) => {
    const probe = document.createElement("div");
    const allowedColours = [...paletteColours, "#00000000"].map((colour) => {
      probe.style.color = colour;
      return probe.style.color;
    });
    const elements = [...document.querySelectorAll("html, body, body *")].filter((element) =>
      element.checkVisibility(),
    );
    const renderedColours = elements.flatMap((element) => {
      const style = getComputedStyle(element);
      if (element.matches("rect")) return [style.fill];
      const hasText = element.matches("input") || element.firstChild?.nodeValue?.trim();
      return hasText ? [style.backgroundColor, style.color] : [style.backgroundColor];
    });
    return [...new Set(renderedColours)].filter((colour) => !allowedColours.includes(colour));
  }, Object.values(palette));
}

export async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id} at ${nodes[0].html.slice(0, 200)}`);
}

export function findSmallTargets(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll("button, input, [role=button], [role=radio], [role=switch]")]
      .filter(
        (element) =>
          element.checkVisibility() && Math.min(element.offsetWidth, element.offsetHeight) < 44,
      )
      .map((element) => `${element.dataset.testid} is smaller than 44 points`),
  );
}

/** Text that leaves the box of an ancestor, which is how clipping and overlap arise in flex layout. */
export function findOverflowingText(page) {
  return page.evaluate(() => {
    const TOLERANCE_PX = 2;

    function isOverflowing(textNode) {
      const range = new Range();
      range.selectNode(textNode);
      const text = range.getBoundingClientRect();
      const centreY = (text.top + text.bottom) / 2;
      for (let ancestor = textNode.parentElement; ancestor; ancestor = ancestor.parentElement) {
        const style = getComputedStyle(ancestor);
        if (style.overflowX === "auto" || style.overflowY === "auto" || style.position === "fixed")
          return false;
        if (style.display === "contents" || style.display === "inline") continue;
        const box = ancestor.getBoundingClientRect();
        if (
          ancestor.scrollWidth > ancestor.clientWidth + TOLERANCE_PX &&
          text.right > box.right + TOLERANCE_PX
        )
          return true;
        if (text.left < box.left - TOLERANCE_PX || centreY < box.top || centreY > box.bottom)
          return true;
      }
      return false;
    }

    return [...document.querySelectorAll("div, span, h1")]
      .filter((element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"))
      .map((element) => element.firstChild)
      .filter((node) => node?.nodeType === Node.TEXT_NODE && isOverflowing(node))
      .map((node) => `"${node.textContent}" overflows`);
  });
}
