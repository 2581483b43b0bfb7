import { Children, cloneElement, isValidElement, type ReactNode } from 'react';
import { directionOf, type Direction } from '@core/text';

/** Paragraphs in a row that run the same way. */
export interface Passage {
  direction: Direction;
  content: ReactNode[];
}

type Nested = { children?: ReactNode };

function plainText(content: ReactNode): string {
  if (typeof content === 'string') return content;
  return Children.toArray(content)
    .map((part) => (isValidElement<Nested>(part) ? plainText(part.props.children) : String(part)))
    .join('');
}

/** Cuts at line breaks, also inside nested text, which keeps its props on both sides of the cut. */
function paragraphsOf(content: ReactNode): ReactNode[][] {
  const paragraphs: ReactNode[][] = [[]];
  for (const part of Children.toArray(content)) {
    const [first, ...others] = isValidElement<Nested>(part)
      ? paragraphsOf(part.props.children).map((inner) => cloneElement(part, {}, ...inner))
      : String(part).split('\n');
    paragraphs.at(-1)!.push(first);
    for (const piece of others) paragraphs.push([piece]);
  }
  return paragraphs;
}

/** A paragraph without a letter, such as an empty one, runs the way of its neighbour. */
export function passagesOf(content: ReactNode): Passage[] {
  const directions = plainText(content).split('\n').map(directionOf);
  const opening = directions.find(Boolean) ?? 'ltr';
  if (directions.every((direction) => !direction || direction === opening)) {
    return [{ direction: opening, content: [content] }];
  }
  const passages: Passage[] = [];
  paragraphsOf(content).forEach((paragraph, at) => {
    const last = passages.at(-1);
    const direction = directions[at] ?? last?.direction ?? opening;
    if (last?.direction === direction) last.content.push('\n', paragraph);
    else passages.push({ direction, content: [paragraph] });
  });
  return passages;
}
