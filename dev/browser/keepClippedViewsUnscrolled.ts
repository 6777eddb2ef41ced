// A browser scrolls even `overflow: hidden` ancestors to reveal a focused input, which displaces
// a sheet that is still sliding in. A phone never scrolls such a view.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (
      target instanceof Element &&
      getComputedStyle(target).overflowY === 'hidden'
    ) {
      target.scrollTop = 0;
    }
  },
  true,
);
