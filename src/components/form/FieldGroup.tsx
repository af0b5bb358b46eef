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
/** The bit of compareDocumentPosition's result that marks a later node. */
const DOCUMENT_POSITION_FOLLOWING = 4;

interface GroupInput {
  id: string;
  input: TextInput | null;
}

/** A field can mount above existing ones, as a new bill line does above the discount. */
function insertInput(inputs: GroupInput[], entry: GroupInput): GroupInput[] {
  const index = inputs.findIndex(
    ({ input }) =>
      input &&
      entry.input &&
      entry.input.compareDocumentPosition(input) & DOCUMENT_POSITION_FOLLOWING,
  );
  return index === -1
    ? [...inputs, entry]
    : [...inputs.slice(0, index), entry, ...inputs.slice(index)];
}

interface FieldGroupValue {
  /** The group's text inputs, in layout order. */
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
    setInputs((current) => insertInput(current, entry));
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
