import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import PACKAGE_NOTICES from '@/assets/generated/licenses.json';
import { Button } from '@/components/ui/button';
import { SettingsGroup } from '@/components/ui/settings-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

type Notice = (typeof PACKAGE_NOTICES)[number];

const ASSET_CREDITS = [
  { title: 'Coach characters', description: 'Built on MakeHuman assets · CC0' },
  { title: 'Inter typeface', description: 'The Inter Project Authors · OFL 1.1' },
  { title: 'Material Design Icons', description: 'Pictogrammers · Apache 2.0' },
];

export function LicenseList(): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const [openNotice, setOpenNotice] = useState<Notice | null>(null);

  return (
    <>
      <SettingsGroup title="Licences">
        {ASSET_CREDITS.map((credit) => (
          <SettingsRow key={credit.title} {...credit} />
        ))}
        {isExpanded ? (
          PACKAGE_NOTICES.map((notice) => (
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
              label={`Show ${PACKAGE_NOTICES.length} open-source libraries`}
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
