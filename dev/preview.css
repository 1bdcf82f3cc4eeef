/*
 * In a browser, React Navigation hides a covered screen with display: none. Its list then measures
 * a height of 0, loses its scroll position and mounts every row. On a phone the layout is kept.
 */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
