import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FieldGroup } from '../form/FieldGroup';
import { Footer } from './Footer';
import { Screen, StackHeader, type HeaderProps } from './screens';

/** Room below the caret for the rest of the field and its error. */
const CARET_CLEARANCE = 56;

interface FormScreenProps extends HeaderProps {
  footer: ReactNode;
  children: ReactNode;
}

/** A stack page whose footer and focused field stay above the keyboard. */
export function FormScreen({ footer, children, ...header }: FormScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      <StackHeader {...header} />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - insets.bottom + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <FieldGroup scrollRef={scrollRef} className="gap-3.5 px-gutter pb-6 pt-1">
          {children}
        </FieldGroup>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <Footer>{footer}</Footer>
      </KeyboardStickyView>
    </Screen>
  );
}
