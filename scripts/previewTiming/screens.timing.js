import { test } from '../../test/e2e/fixtures';

const IDLE_TIMEOUT_MS = 1500;

/** Runs in the page: times from the next click or input until the document matches `pattern`. */
function startTimer(pattern) {
  let startTime;
  for (const type of ['click', 'input']) {
    document.addEventListener(type, () => (startTime ??= performance.now()), { capture: true });
  }
  window.durationPromise = new Promise((resolve) => {
    new MutationObserver((mutations, observer) => {
      if (!startTime || !pattern.test(document.body.textContent)) return;
      observer.disconnect();
      resolve(Math.round(performance.now() - startTime));
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
  });
}

for (const scenarioName of ['at-store', 'large']) {
  test(scenarioName, async ({ page, preview }) => {
    const durations = {};

    async function measureStep(name, pattern, action) {
      await page.waitForTimeout(IDLE_TIMEOUT_MS);
      await page.evaluate(startTimer, pattern);
      await action();
      durations[name] = await page.evaluate(() => window.durationPromise);
    }

    async function measureScreen(routeName, pattern) {
      await preview.pressButton('common.menu');
      await measureStep(`Open ${routeName}`, pattern, () =>
        preview.getControl('menuitem', `screens.${routeName}`).click()
      );
      await page.waitForTimeout(IDLE_TIMEOUT_MS);
    }

    const typeQuery = (query) => page.getByRole('searchbox').last().fill(query);

    await preview.openScenario(scenarioName);
    await measureStep('Open the form', /this will be visit/, () =>
      preview.pressButton('checkIn.title')
    );
    await measureStep('Type a comment', /1\/500/, () => page.getByRole('textbox').fill('a'));
    await preview.pressButton('units.stars', { count: 4 });
    await measureStep('Save, to the toast', /Visit #\d+ here/, () =>
      preview.pressButton('common.save')
    );
    await preview.pressButton('common.back');
    await measureScreen('Search', /Include closed/);
    await measureStep('Type in Store list', /Include closed50 stores/, () => typeQuery('京都府'));
    await measureStep('Open Store detail', /Directions/, () =>
      page
        .getByRole('button', { name: /, Kyoto, / })
        .first()
        .click()
    );
    await preview.pressButton('common.back');
    await measureScreen('History', /\w{3}, \w{3} \d+ · /);
    await preview.pressButton('history.search');
    await measureStep('Type in History', /No visits match/, () => typeQuery('zzzz'));
    await measureScreen('Review', /Top prefectures/);
    await measureStep('Open Calendar', /SMTWTFS/, () => preview.selectTab('review.tabs.calendar'));
    await measureStep('Open Stamps', /Earned/, () => preview.selectTab('review.tabs.stamps'));
    await measureScreen('Settings', /Default map style/);
    console.table(durations);
  });
}
