import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import type { StandIns } from './createStandIns';
import { createPersistentStandIns, createScenarioStandIns } from './preview/createPreviewStandIns';
import { DeckReview } from './preview/DeckReview';
import { DesktopPreview } from './preview/DesktopPreview';
import { loadFonts } from './preview/fonts';
import { applyFontScale } from './preview/fontScale';
import {
  DECK_REVIEW_SCENARIO,
  getQueryParameter,
  PERSISTENT_SCENARIO,
} from './preview/queryString';
import { SCENARIOS } from './scenarios';
import { Notice } from '../src/components/Notice';

declare global {
  interface Window {
    /** The control panel and the end-to-end tests drive the app's stand-ins through this. */
    standIns?: StandIns;
  }
}

const MIN_DESKTOP_WIDTH = 760;

function createPage(): ReactElement {
  const scenarioName = getQueryParameter('scenario') ?? PERSISTENT_SCENARIO;
  if (scenarioName === DECK_REVIEW_SCENARIO) {
    return <DeckReview />;
  }
  if (window.innerWidth >= MIN_DESKTOP_WIDTH) {
    return <DesktopPreview />;
  }

  const scenario = SCENARIOS[scenarioName];
  if (!scenario && scenarioName !== PERSISTENT_SCENARIO) {
    return (
      <Notice
        message={`scenario must be one of ${Object.keys(SCENARIOS).join(', ')}; received ${scenarioName}`}
      />
    );
  }
  const cardId = getQueryParameter('card');
  const todayCard =
    cardId === null
      ? null
      : { cardId: Number(cardId), reversed: getQueryParameter('reversed') !== null };
  window.standIns = scenario
    ? createScenarioStandIns(scenario, todayCard)
    : createPersistentStandIns();
  applyFontScale(Number(getQueryParameter('fontScale') ?? 1));
  return <App services={window.standIns.services} />;
}

async function startPreview(): Promise<void> {
  const container = document.getElementById('root');
  if (container === null) {
    throw new Error('dev/index.html must contain an element with id "root"');
  }
  const page = createPage();
  await loadFonts();
  createRoot(container).render(page);
}

startPreview();
