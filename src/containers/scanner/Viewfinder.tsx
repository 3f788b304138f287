import { useIsFocused } from '@react-navigation/native';
import { Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';

import { Button, Icon, IconButton, Text, useIsWide, type IconName } from '../../components';
import { LazyQrCamera } from '../../platform/scanner/LazyQrCamera';
import type { CameraState } from '../../platform/scanner/qrCameraProps';

const IS_BROWSER = Platform.OS === 'web';

function CameraMessage(props: {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View className="max-w-md items-center gap-1.5 px-5 py-4">
      <Icon name={props.icon} size={28} color="white" />
      <Text variant="strong" color="white" className="text-center">
        {props.title}
      </Text>
      <Text variant="small" color="borderField" className="mb-1 text-center">
        {props.message}
      </Text>
      {props.children}
    </View>
  );
}

interface ViewfinderProps {
  onRead: (text: string) => void;
  /** Shown on request, and whenever the camera is out of use. */
  renderCodeField: (isRequested: boolean) => ReactNode;
}

export function Viewfinder({ onRead, renderCodeField }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isWide = useIsWide();
  // An office computer has a handheld scanner, and a webcam that faces the user.
  const [isEnabled, setIsEnabled] = useState(!(IS_BROWSER && isWide));
  const [camera, setCamera] = useState<CameraState>({ status: 'starting' });
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const isCameraOff = !isEnabled || camera.status === 'denied' || camera.status === 'unavailable';

  return (
    <>
      <View
        className={`items-center justify-center overflow-hidden bg-inverse ${isWide ? 'mx-5 mt-4 rounded-card' : ''}`}
      >
        {isEnabled && isFocused && (
          <Suspense>
            <LazyQrCamera isTorchOn={isTorchOn} onRead={onRead} onStateChange={setCamera} />
          </Suspense>
        )}
        {!isEnabled && (
          <CameraMessage
            icon="barcode-outline"
            title={t('scanner.handheldTitle')}
            message={t('scanner.handheldMessage')}
          >
            <Button
              size="small"
              variant="secondary"
              label={t('scanner.useCamera')}
              onPress={() => setIsEnabled(true)}
            />
          </CameraMessage>
        )}
        {camera.status === 'unavailable' && (
          <CameraMessage
            icon="videocam-off-outline"
            title={t('scanner.unavailableTitle')}
            message={t('scanner.unavailableMessage')}
          />
        )}
        {camera.status === 'denied' && (
          <CameraMessage
            icon="videocam-off-outline"
            title={t('scanner.deniedTitle')}
            message={t(IS_BROWSER ? 'common.allowInBrowser' : 'scanner.deniedMessage')}
          >
            {!IS_BROWSER && (
              <Button
                size="small"
                variant="secondary"
                label={t('common.openSettings')}
                onPress={() => Linking.openSettings()}
              />
            )}
          </CameraMessage>
        )}
        {!isCameraOff && (
          <>
            <View
              role="img"
              aria-label={t('scanner.viewfinder')}
              className="my-7 h-36 w-36 rounded-sheet border-[3px] border-white"
            />
            <IconButton
              icon="keypad-outline"
              label={t('scanner.typeCode')}
              onPress={() => setIsTyping(!isTyping)}
              className="absolute bottom-3 left-5"
            />
          </>
        )}
        {camera.status === 'running' && camera.hasTorch && (
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            color={isTorchOn ? 'primary' : 'main'}
            label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
            className="absolute bottom-3 right-5"
          />
        )}
      </View>
      {(isTyping || isCameraOff) && renderCodeField(isTyping)}
    </>
  );
}
