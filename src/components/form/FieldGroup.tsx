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

interface GroupInput {
  id: string;
  input: TextInput | null;
}

interface FieldGroupValue {
  /** The group's text inputs, in mounting order. */
  inputs: GroupInput[];
  /** Returns a function that removes the input. */
  addInput: (entry: GroupInput) => () => void;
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
  const [inputs, setInputs] = useState<GroupInput[]>([]);

  const addInput = useCallback((entry: GroupInput) => {
    setInputs((current) => [...current, entry]);
    return () => setInputs((current) => current.filter((other) => other !== entry));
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
      const input = inputs.find((entry) => entry.input?.isFocused())?.input;
      if (input) revealView(input);
    },
  }));

  const value = useMemo(() => ({ inputs, addInput, revealView }), [inputs, addInput, revealView]);
  return (
    <FieldGroupContext value={value}>
      <View ref={contentRef} collapsable={false} className={className}>
        {children}
      </View>
    </FieldGroupContext>
  );
}
