import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, FilterChip, Icon, KirkitMark, Text, useIsWide } from '../../components';
import { LanguageSheet } from '../../containers/LanguageSheet';
import { LANGUAGE_NAMES, useFormat } from '../../i18n';
import { AuthLayout } from './AuthLayout';
import { WelcomeIllustration } from './WelcomeIllustration';

const BENEFITS = [
  { icon: 'qr-code-outline', key: 'labels' },
  { icon: 'navigate-outline', key: 'routes' },
  { icon: 'wallet-outline', key: 'money' },
] as const;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <AuthLayout>
      <View className="min-h-16 flex-row items-center gap-2.5 px-5">
        <KirkitMark />
        <Text variant="title" className="flex-1">
          Kirkit
        </Text>
        <FilterChip
          icon="globe-outline"
          label={LANGUAGE_NAMES[language]}
          accessibilityLabel={`${t('settings.language')}, ${LANGUAGE_NAMES[language]}`}
          onPress={() => setIsChoosingLanguage(true)}
        />
      </View>
      <ScrollView tabIndex={0} contentContainerClassName="grow justify-center gap-4 px-5 py-2">
        {!isWide && (
          <View className="max-h-96 min-h-32 grow rounded-sheet bg-primary-tint">
            <View className="absolute inset-2">
              <WelcomeIllustration />
            </View>
          </View>
        )}
        <Text role="heading" variant="hero" maxFontSizeMultiplier={1}>
          {t('auth.headline')}
        </Text>
        <View className="gap-2.5">
          {BENEFITS.map(({ icon, key }) => (
            <View key={key} className="flex-row items-center gap-3">
              <Icon name={icon} color="primary" />
              <Text color="secondary" className="flex-1">
                {t(`auth.benefits.${key}`)}
              </Text>
            </View>
          ))}
        </View>
      </ScrollView>
      <View style={{ marginBottom: insets.bottom }} className="gap-2.5 px-5 py-4">
        <Button label={t('auth.startTrial')} onPress={() => navigation.navigate('Register')} />
        <Button label={t('auth.signIn')} variant="secondary" onPress={() => navigation.navigate('SignIn')} />
        <Button
          label={t('join.link')}
          variant="text"
          size="small"
          className="-my-1.5"
          onPress={() => navigation.navigate('Join')}
        />
      </View>
      <LanguageSheet isVisible={isChoosingLanguage} onClose={() => setIsChoosingLanguage(false)} />
    </AuthLayout>
  );
}
