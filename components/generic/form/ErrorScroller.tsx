import {
  createContext,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type {ScrollView, View} from 'react-native';
import {Column} from '../Layout';

const InvalidFieldsContext = createContext<Set<View> | null>(null);

/** Returns a ref that registers its view with the enclosing `ErrorScroller` while `isInvalid`. */
export function useInvalidFieldRef(isInvalid: boolean): RefObject<View | null> {
  const invalidFields = useContext(InvalidFieldsContext);
  const fieldRef = useRef<View>(null);
  useLayoutEffect(() => {
    const field = fieldRef.current;
    if (!isInvalid || !field) {
      return undefined;
    }
    invalidFields?.add(field);
    return () => {
      invalidFields?.delete(field);
    };
  }, [invalidFields, isInvalid]);
  return fieldRef;
}

function measureOffsetY(view: View, ancestor: View): Promise<number> {
  return new Promise(resolve =>
    view.measureLayout(ancestor, (_x, y) => resolve(y)),
  );
}

interface Props {
  scrollRef: RefObject<ScrollView | null>;
  submitCount: number;
  /** The whole content of the scroll view. */
  children: ReactNode;
}

/** Scrolls to the topmost invalid field after each submit. Focus alone would miss pickers, which cannot take it. */
export function ErrorScroller({
  scrollRef,
  submitCount,
  children,
}: Props): ReactElement {
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());

  useEffect(() => {
    const content = contentRef.current;
    if (content && invalidFields.size > 0) {
      void Promise.all(
        [...invalidFields].map(field => measureOffsetY(field, content)),
      ).then(offsets => scrollRef.current?.scrollTo({y: Math.min(...offsets)}));
    }
  }, [invalidFields, scrollRef, submitCount]);

  return (
    <InvalidFieldsContext value={invalidFields}>
      <Column ref={contentRef} gap="lg">
        {children}
      </Column>
    </InvalidFieldsContext>
  );
}
