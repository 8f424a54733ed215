import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';
import { Linking, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { useShop, useShopState } from '@/purchases';
import { Button } from '@/ui/controls/button';
import { Text } from '@/ui/theme/text';

/** The only ways out of the app, so they belong behind the gate. The local version has none. */
export function StoreLinks(): ReactElement | null {
  const { t } = useTranslation();
  const { links } = useShop().service;
  const { pro } = useShopState();
  const [complaint, setComplaint] = useState<string>();
  if (!links) return null;

  const link = (
    name: 'manage' | 'terms' | 'privacy',
    open: () => Promise<unknown>,
    ifRefused: string,
  ): ReactElement => (
    <Button
      testID={`link-${name}`}
      kind="quiet"
      role="link"
      icon={ExternalLink}
      label={t(`pro.links.${name}`)}
      onPress={() => {
        setComplaint(undefined);
        open().catch(() => setComplaint(ifRefused));
      }}
    />
  );
  // A child's device may have no browser.
  const page = (name: 'terms' | 'privacy', url: string): ReactElement =>
    link(name, () => Linking.openURL(url), t('pro.links.noBrowser', { url }));

  return (
    <View>
      {link('manage', () => links.manage(pro.productId), t('pro.links.noStore'))}
      {page('terms', links.termsUrl)}
      {page('privacy', links.privacyUrl)}
      {complaint !== undefined && (
        <Text role="alert" color="vermilion" centered selectable>
          {complaint}
        </Text>
      )}
    </View>
  );
}
