import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';

import { RestoreFlow } from './restore-flow';

export function RestoreButton(): ReactElement {
  return (
    <RestoreFlow
      renderTrigger={(onPress, isBusy) => (
        <Button
          label="Restore from backup"
          variant="text"
          size="small"
          isLoading={isBusy}
          onPress={onPress}
        />
      )}
    />
  );
}
