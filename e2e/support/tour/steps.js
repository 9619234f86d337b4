const {button, card} = require('../locators');

const ARABIC_COMMENT =
  'يرجى إرفاق عرض سعر ثانٍ قبل إعادة تقديم الطلب، فالمبلغ يتجاوز ميزانية هذا الربع.';

const until = (page, text) =>
  page.getByText(text).filter({visible: true}).first().waitFor();
const press = (page, name) => button(page, name).last().click();
const setFlag = (page, name, value) =>
  page.addInitScript(
    ([key, text]) => localStorage.setItem(`companion-preview-${key}`, text),
    [name, value],
  );

/** A list only mounts the rows near the screen. */
async function open(page, text) {
  const row = card(page, text).first();
  await card(page, '').first().waitFor();
  for (let steps = 0; !(await row.isVisible()) && steps < 50; steps++) {
    // Playwright's own scroll waits first, and fails if the list unmounts that row meanwhile.
    await card(page, '')
      .last()
      .evaluate(last => last.scrollIntoView({block: 'center'}));
    await page.waitForTimeout(100);
  }
  await row.click();
}

module.exports = {ARABIC_COMMENT, open, press, setFlag, until};
