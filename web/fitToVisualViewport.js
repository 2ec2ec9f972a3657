/**
 * Keeps `element` above the on-screen keyboard. Safari on iOS ignores `interactive-widget`: its
 * keyboard shrinks and pans only the visual viewport.
 */
const fitToVisualViewport = (element) => {
  const updateBounds = () => {
    const { height, offsetTop, scale } = window.visualViewport;
    // Pinch zoom also shrinks the visual viewport, and must not change the layout.
    if (Math.abs(scale - 1) > 0.01) return;
    Object.assign(element.style, { height: `${height}px`, top: `${offsetTop}px` });
  };
  window.visualViewport.addEventListener("resize", updateBounds);
  window.visualViewport.addEventListener("scroll", updateBounds);
};

export default fitToVisualViewport;
