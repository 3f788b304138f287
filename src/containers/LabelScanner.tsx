import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { IconButton, Notice, TextField } from '../components';
import { useLabelReader, type ScanFeedback, type ScanHandlers } from './scanner/useLabelReader';
import { Viewfinder } from './scanner/Viewfinder';

export type { ScanFeedback };

const NOTICE_STYLES = {
  success: { tone: 'success' },
  repeat: { tone: 'warning', icon: 'repeat' },
  warning: { tone: 'warning' },
  wrong: { tone: 'danger' },
} as const;

interface LabelScannerProps extends ScanHandlers {
  /** Cancels the padding of a scrolling `Screen` whose first child this is, so that the camera spans it. */
  className?: string;
  /** The last outcome is cleared when this changes. A React `key` would also restart the camera. */
  feedbackKey?: string;
}

/** Reads labels from the camera, a typed code or a keyboard-style scanner, and shows each scan's outcome. */
export function LabelScanner({
  className = '-mx-5 -mt-4',
  feedbackKey,
  ...handlers
}: LabelScannerProps): ReactNode {
  const { t } = useTranslation();
  const [feedback, setFeedback] = useState<ScanFeedback | null>(null);
  const [previousFeedbackKey, setPreviousFeedbackKey] = useState(feedbackKey);
  const [typedCode, setTypedCode] = useState('');
  const { readTypedCode, readCameraFrame } = useLabelReader(handlers, (newFeedback) => {
    setFeedback(newFeedback);
    if (newFeedback) AccessibilityInfo.announceForAccessibility(newFeedback.title);
  });

  if (feedbackKey !== previousFeedbackKey) {
    setPreviousFeedbackKey(feedbackKey);
    setFeedback(null);
  }

  function handleSubmit(): void {
    if (typedCode.trim()) readTypedCode(typedCode);
    setTypedCode('');
  }

  return (
    <View className={`gap-3 ${className}`}>
      <Viewfinder
        onRead={readCameraFrame}
        renderCodeField={(isRequested) => (
          <TextField
            label={t('scanner.labelCode')}
            hidesLabel
            placeholder={t('scanner.codePlaceholder')}
            value={typedCode}
            onChangeText={setTypedCode}
            onSubmitEditing={handleSubmit}
            autoFocus={isRequested}
            autoCapitalize="none"
            autoCorrect={false}
            keyboardType="numbers-and-punctuation"
            returnKeyType="go"
            blurOnSubmit={false}
            className="mx-5"
            trailing={
              <IconButton
                icon="arrow-forward"
                variant="plain"
                color="primary"
                label={t('scanner.submitCode')}
                onPress={handleSubmit}
                className="-mr-3"
              />
            }
          />
        )}
      />
      {feedback && (
        <Notice
          {...NOTICE_STYLES[feedback.outcome]}
          title={feedback.title}
          message={feedback.message}
          className="mx-5"
        />
      )}
    </View>
  );
}
