import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { LICENSE_NOTICES, type LicenseNotice } from '@/lib/catalog/licenses';

const ASSET_CREDITS = [
  { title: 'Coach characters', description: 'Built on MakeHuman assets · CC0' },
  { title: 'Inter typeface', description: 'The Inter Project Authors · OFL 1.1' },
  { title: 'Material Design Icons', description: 'Pictogrammers · Apache 2.0' },
];

export function LicenseList(): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);

  return (
    <>
      <SettingsGroup title="Licences">
        {ASSET_CREDITS.map((credit) => (
          <SettingsRow key={credit.title} {...credit} />
        ))}
        {isExpanded ? (
          LICENSE_NOTICES.map((notice) => (
            <SettingsRow
              key={notice.name}
              title={notice.name}
              description={notice.license}
              onPress={notice.text ? () => setOpenNotice(notice) : undefined}
            />
          ))
        ) : (
          <View className="py-1">
            <Button
              label={`Show ${LICENSE_NOTICES.length} open-source libraries`}
              variant="text"
              size="small"
              onPress={() => setIsExpanded(true)}
            />
          </View>
        )}
      </SettingsGroup>
      <Sheet
        isOpen={openNotice !== null}
        title="Licence"
        subtitle={openNotice?.name}
        onClose={() => setOpenNotice(null)}
      >
        <Text variant="bodySmall">{openNotice?.text}</Text>
      </Sheet>
    </>
  );
}
