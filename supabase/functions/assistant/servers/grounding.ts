import { readQuantity, readRupiah } from '../../_shared/domain/amounts.ts';
import type { ToolCall } from '../../_shared/domain/assistant/request.ts';
import { figuresIn } from '../language/figure-parts.ts';

const FIGURE_ARGUMENTS = ['amount', 'total', 'unitCost', 'qty', 'minQty'];

const valueOf = (figure: string) => String(readRupiah(figure) ?? readQuantity(figure) ?? figure);

/** Whether every figure in what a model wrote is one that its source has, however it is written there. */
export function isGrounded(written: string, source: string) {
  const known = new Set(figuresIn(source).map(valueOf));
  return figuresIn(written).every((figure) => known.has(valueOf(figure)));
}

/** Empties each figure that the message does not have, so that the form asks for it. */
export const withoutGuesses = ({ tool, args }: ToolCall, message: string): ToolCall => ({
  tool,
  args: Object.fromEntries(
    Object.entries(args).map(([name, value]) => [
      name,
      FIGURE_ARGUMENTS.includes(name) && !isGrounded(value, message) ? '' : value,
    ]),
  ),
});
