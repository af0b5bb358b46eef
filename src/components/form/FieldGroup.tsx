import {
  createContext,
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { View, type ScrollView, type TextInput } from 'react-native';

/** Leaves a revealed input's label visible above it. */
const REVEAL_MARGIN = 40;

type InputRef = RefObject<TextInput | null>;

interface FieldGroupValue {
  /** The group's text inputs, in mounting order. */
  inputRefs: InputRef[];
  /** Returns a function that removes the input. */
  addInput: (inputRef: InputRef) => () => void;
  revealView: (view: View | TextInput) => void;
}

export const FieldGroupContext = createContext<FieldGroupValue | null>(null);

export interface FieldGroupHandle {
  revealFocusedInput: () => void;
}

interface FieldGroupProps {
  /** The scroll view whose only child is this group. */
  scrollRef?: RefObject<Pick<ScrollView, 'scrollTo'> | null>;
  className?: string;
  children: ReactNode;
  ref?: Ref<FieldGroupHandle>;
}

/** Gives the fields inside it their "next" order and scrolls to the first invalid one. */
export function FieldGroup({ scrollRef, className, children, ref }: FieldGroupProps): ReactElement {
  const contentRef = useRef<View>(null);
  const [inputRefs, setInputRefs] = useState<InputRef[]>([]);

  const addInput = useCallback((inputRef: InputRef) => {
    setInputRefs((current) => [...current, inputRef]);
    return () => setInputRefs((current) => current.filter((other) => other !== inputRef));
  }, []);

  const revealView = useCallback(
    (view: View | TextInput) => {
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_x, y) => {
        scrollRef?.current?.scrollTo({ y: Math.max(y - REVEAL_MARGIN, 0) });
      });
    },
    [scrollRef],
  );

  useImperativeHandle(ref, () => ({
    revealFocusedInput() {
      const input = inputRefs.find(({ current }) => current?.isFocused())?.current;
      if (input) revealView(input);
    },
  }));

  const value = useMemo(
    () => ({ inputRefs, addInput, revealView }),
    [inputRefs, addInput, revealView],
  );
  return (
    <FieldGroupContext value={value}>
      <View ref={contentRef} collapsable={false} className={className}>
        {children}
      </View>
    </FieldGroupContext>
  );
}
