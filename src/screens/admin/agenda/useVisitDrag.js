import { useEffect, useRef, useState } from 'react';
import { PanResponder } from 'react-native';

import { findRowAt } from './boardLayout.js';
import { getDraggedStart } from '../../../domain/agenda.js';

const DRAG_THRESHOLD = 5;
// A finger that moves sooner than this is scrolling the board.
const TOUCH_HOLD_MS = 250;
const EDGE_SIZE = 36;
const AUTO_SCROLL = { step: 16, intervalMs: 30 };

/**
 * Drags visits on the day board. The board is the responder, so a drag survives the virtualization
 * of its row. `drag` is `{entry, source, target, start}`, and remains until `onDrop(drag)` settles.
 * @param {object} board `rows`, `scale`, `onDrop`, `listRef`, and `viewportRef` (`{x, y, height}`).
 */
export function useVisitDrag(board) {
  const [drag, setDrag] = useState(null);
  const boardRef = useRef(board);
  useEffect(() => {
    boardRef.current = board;
  });
  const [controller] = useState(() => createDragController(boardRef, setDrag));
  useEffect(() => controller.stopAutoScroll, [controller]);
  return { drag, panHandlers: controller.panHandlers, onBlockTouch: controller.onBlockTouch };
}

function createDragController(boardRef, setDrag) {
  let touch = null;
  let currentDrag = null;
  let autoScrollTimer = null;

  const getViewport = () => boardRef.current.viewportRef.current;
  const getPointerY = () => touch.contentY + touch.dy + getViewport().y - touch.viewport.y;
  const stopAutoScroll = () => clearInterval(autoScrollTimer);

  function updateDrag() {
    const { rows, scale } = boardRef.current;
    const offsetMs = scale.toDurationMs(touch.dx + getViewport().x - touch.viewport.x);
    const start = getDraggedStart(touch.entry.start, offsetMs, scale.axis);
    const target = findRowAt(rows, getPointerY()).person;
    if (start !== currentDrag?.start || target.id !== currentDrag.target.id) {
      currentDrag = { entry: touch.entry, source: touch.source, target, start };
      setDrag(currentDrag);
    }
  }

  function scrollNearEdge() {
    const { y, height } = getViewport();
    const visibleY = getPointerY() - y;
    const isAtBottom = touch.dy > EDGE_SIZE && visibleY > height - EDGE_SIZE;
    const isAtTop = touch.dy < -EDGE_SIZE && visibleY < EDGE_SIZE;
    if (isAtBottom || isAtTop) {
      const offset = Math.max(y + (isAtTop ? -1 : 1) * AUTO_SCROLL.step, 0);
      boardRef.current.listRef.current.scrollToOffset({ offset, animated: false });
    }
    updateDrag();
  }

  function shouldStartDrag(event, { dx, dy }) {
    if (!touch || Math.hypot(dx, dy) < DRAG_THRESHOLD) {
      return false;
    }
    const isMouse = event.nativeEvent.type === 'mousemove';
    if (!isMouse && Date.now() - touch.time < TOUCH_HOLD_MS) {
      touch = null;
    }
    return touch !== null;
  }

  async function endDrag(shouldDrop) {
    stopAutoScroll();
    const { entry, source, target, start } = currentDrag;
    touch = null;
    if (shouldDrop && (start !== entry.start || target.id !== source.id)) {
      await boardRef.current.onDrop(currentDrag);
    }
    currentDrag = null;
    setDrag(null);
  }

  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponderCapture() {
      touch = currentDrag ? touch : null;
      return false;
    },
    onMoveShouldSetPanResponderCapture: shouldStartDrag,
    onPanResponderGrant() {
      updateDrag();
      autoScrollTimer = setInterval(scrollNearEdge, AUTO_SCROLL.intervalMs);
    },
    onPanResponderMove({ nativeEvent }) {
      touch.dx = nativeEvent.pageX - touch.pageX;
      touch.dy = nativeEvent.pageY - touch.pageY;
      updateDrag();
    },
    onPanResponderTerminationRequest: () => false,
    onPanResponderRelease: () => endDrag(true),
    onPanResponderTerminate: () => endDrag(false),
  });

  /** Records the block under a new touch. `contentY` is its centre within the list's content. */
  function onBlockTouch({ nativeEvent: { pageX, pageY } }, { entry, source, contentY }) {
    if (!currentDrag) {
      const origin = { pageX, pageY, contentY, viewport: { ...getViewport() }, time: Date.now() };
      touch = { entry, source, ...origin, dx: 0, dy: 0 };
    }
  }

  return { panHandlers, onBlockTouch, stopAutoScroll };
}
