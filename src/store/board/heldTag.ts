import { create } from 'zustand';

interface HeldTagState {
  /** The player whose tag is selected or dragged. */
  userId: string | null;
  isDragging: boolean;
  /** True from a drop until the server answers. */
  isMoving: boolean;
}

const NO_TAG: HeldTagState = { userId: null, isDragging: false, isMoving: false };

export const useHeldTag = create<HeldTagState>(() => NO_TAG);

export function holdTag(userId: string, { isDragging }: { isDragging: boolean }) {
  useHeldTag.setState({ userId, isDragging, isMoving: false });
}

export function releaseTag() {
  useHeldTag.setState(NO_TAG);
}
