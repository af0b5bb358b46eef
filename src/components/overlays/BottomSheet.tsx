import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { FieldGroup, type FieldGroupHandle } from '../form/FieldGroup';
import { useConfirm } from './confirmContext';
import { Overlay } from './Overlay';
import { SheetPanel } from './SheetPanel';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
}

interface BottomSheetProps extends SheetProps {
  /** Asks before a dismissal discards what the user entered. */
  isDirty?: boolean;
  /** A fixed row of actions below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function BottomSheet({
  isOpen,
  onClose,
  title,
  subtitle,
  isDirty = false,
  footer,
  children,
}: BottomSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const scrollRef = useRef<ScrollView>(null);
  const fieldGroupRef = useRef<FieldGroupHandle>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  if (!isOpen) return null;

  async function closeAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) onClose();
  }
  const handleDismiss = isDirty ? () => void closeAfterConfirmation() : onClose;
  const isScrollable = Math.round(contentHeight) > Math.ceil(viewportHeight);

  return (
    <Overlay onDismiss={handleDismiss}>
      <SheetPanel title={title} subtitle={subtitle} onDismiss={handleDismiss}>
        <ScrollView
          ref={scrollRef}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          onLayout={(event) => {
            setViewportHeight(event.nativeEvent.layout.height);
            // The keyboard shrinks this view, which can hide the focused input.
            fieldGroupRef.current?.revealFocusedInput();
          }}
        >
          <FieldGroup ref={fieldGroupRef} scrollRef={scrollRef} className="gap-3 px-gutter pb-3">
            {children}
          </FieldGroup>
        </ScrollView>
        {footer ? (
          <View
            className={`flex-row gap-2.5 border-t px-gutter pb-3 pt-2 ${isScrollable ? 'border-outline' : 'border-transparent'}`}
          >
            {footer}
          </View>
        ) : null}
      </SheetPanel>
    </Overlay>
  );
}
