import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

type SearchFieldProps = Omit<TextFieldProps, 'label'> & { placeholder: string };

/** `placeholder` is also the accessible label. */
export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={props.placeholder}
      hidesLabel
      role="searchbox"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon name="search-outline" color="muted" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clearSearch')}
            variant="plain"
            color="icon"
            onPress={() => props.onChangeText('')}
            className="-mr-3"
          />
        )
      }
      {...props}
    />
  );
}
