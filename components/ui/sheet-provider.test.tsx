import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { SheetContainer, SheetProvider } from './sheet-provider';
import { Text } from './text';

function createApp({ hasSheet }: { hasSheet: boolean }): ReactElement {
  return (
    <SheetProvider>
      <Text>Screen content</Text>
      {hasSheet && <SheetContainer />}
    </SheetProvider>
  );
}

function getContentImportance(): unknown {
  return screen.root.props.importantForAccessibility;
}

it('hides the screens from TalkBack while a sheet is open', () => {
  render(createApp({ hasSheet: true }));

  expect(getContentImportance()).toBe('no-hide-descendants');
});

it('exposes the screens again when the sheet has closed', () => {
  render(createApp({ hasSheet: true }));

  screen.rerender(createApp({ hasSheet: false }));

  expect(getContentImportance()).toBe('auto');
});
