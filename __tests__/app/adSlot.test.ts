import { screen, within } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { buildDay } from '../../dev/sampleJournal';
import { allowConsoleError } from '../support/consoleGuard';
import { getButton } from '../support/queries';
import { applyEvent, renderApp } from '../support/renderApp';
import { TODAY_KEY } from '../support/testEnvironment';
import { openTab, pressButton } from '../support/userActions';

const AD_SLOT_ID = 'ad-slot';

it('shows a loaded advert at a height of 50', async () => {
  const app = await renderApp();

  await applyEvent(() => app.adStatus.setState('loaded'));

  expect(screen.getByTestId(AD_SLOT_ID)).toHaveTextContent('Advertisement');
  expect(screen.getByTestId(AD_SLOT_ID)).toHaveStyle({ height: 50 });
});

it.each(['empty', 'loading', 'failed'] as const)(
  'is an empty bar with a height of 50 when the advert is %s',
  async status => {
    allowConsoleError(/Simulated ad failure/);
    const app = await renderApp();

    await applyEvent(() => app.adStatus.setState(status));

    expect(screen.getByTestId(AD_SLOT_ID)).toBeEmptyElement();
    expect(screen.getByTestId(AD_SLOT_ID)).toHaveStyle({ height: 50 });
    expect(getButton('Draw')).toBeOnTheScreen();
  },
);

it('stays mounted and visible across the tabs and a stack screen', async () => {
  await renderApp();
  const adSlot = screen.getByTestId(AD_SLOT_ID);

  for (const title of ['Stats', 'Settings', 'Cards'] as const) {
    await openTab(title);
    expect(adSlot).toBeVisible();
  }
  await pressButton(/^The Fool,/);

  expect(adSlot).toBeVisible();
});

it('is absent from both steps of Onboarding', async () => {
  await renderApp({ settings: null });
  expect(screen.queryByTestId(AD_SLOT_ID)).not.toBeOnTheScreen();

  await pressButton('Continue');

  expect(screen.queryByTestId(AD_SLOT_ID)).not.toBeOnTheScreen();
});

it('is absent from Log day', async () => {
  await renderApp({ days: [buildDay(TODAY_KEY)] });

  await pressButton('Log today');

  expect(screen.queryByTestId(AD_SLOT_ID)).not.toBeOnTheScreen();
});

describe('with a top inset', () => {
  const TOP_INSET = 59;

  function listInsetViews() {
    return screen.UNSAFE_getAllByType(View).filter(view => {
      const style = StyleSheet.flatten(view.props.style);
      return style?.paddingTop >= TOP_INSET || style?.marginTop >= TOP_INSET;
    });
  }

  function setTopInset(top: number) {
    jest.mocked(useSafeAreaInsets).mockReturnValue({ top, right: 0, bottom: 0, left: 0 });
  }

  beforeEach(() => setTopInset(TOP_INSET));
  afterEach(() => setTopInset(0));

  it('is inside the only view that applies the inset, also on a stack screen', async () => {
    await renderApp({ days: [buildDay(TODAY_KEY)] });

    await pressButton(/^Lucky colour/);

    expect(listInsetViews().length).toBe(1);
    expect(within(listInsetViews()[0]!).getByTestId(AD_SLOT_ID)).toBeOnTheScreen();
  });
});
