import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type Action } from '../controls/Button';
import { Text } from '../display/Text';
import { Illustration, type IllustrationName } from '../illustrations/Illustration';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
  /** For a sheet or a part of a screen. */
  isCompact?: boolean;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  return (
    <View className={`justify-center px-gutter ${isCompact ? 'gap-3 py-4' : 'grow gap-6 py-10'}`}>
      <View className="items-center">
        <Illustration name={illustration} size={isCompact ? 104 : 176} />
      </View>
      <View className="gap-0.5 px-2">
        <Text role="heading" variant={isCompact ? 'section' : 'heading'} className="text-center">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {(action ?? secondaryAction) && (
        <View className={`gap-3 ${isCompact ? 'items-center' : ''}`}>
          {action &&
            (isCompact ? (
              <Button variant="outlined" size="medium" className="px-5" {...action} />
            ) : (
              <Button {...action} />
            ))}
          {secondaryAction && (
            <Button variant={isCompact ? 'link' : 'outlined'} {...secondaryAction} />
          )}
        </View>
      )}
    </View>
  );
}
