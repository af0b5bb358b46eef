import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text, type IconName } from '@/components';

interface FormIntroProps {
  icon: IconName;
  heading: string;
  message: string;
}

export function FormIntro({ icon, heading, message }: FormIntroProps): ReactElement {
  return (
    <View className="items-center px-2 pb-2 pt-1">
      <View className="mb-3 h-20 w-20 items-center justify-center rounded-full bg-primary-tint">
        <Icon name={icon} size={38} color="primary" />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {heading}
      </Text>
      <Text color="secondary" className="max-w-full text-center">
        {message}
      </Text>
    </View>
  );
}
