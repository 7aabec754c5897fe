.web-map {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

/* The logo and the credit sit together at the bottom left, clear of the panels. */
.web-map [class*='-ctrl-bottom-left'],
.web-map [class*='-ctrl-bottom-right'] {
  right: auto;
  bottom: var(--map-inset-bottom);
  left: var(--map-inset-left);
}

.web-map:has(a[class*='-ctrl-logo']) [class*='-ctrl-bottom-right'] {
  margin-left: 96px;
}

.web-map [class*='-ctrl-bottom-right'] > [class*='-ctrl-attrib'] {
  margin: 0 0 8px 8px;
  /* The round buttons take the right of this row. */
  max-width: max(120px, 100vw - var(--map-inset-left) - 190px);
  box-sizing: border-box;
  border-radius: 12px;
  background-color: rgb(var(--color-surface) / 0.8);
  color: rgb(var(--color-secondary));
  font:
    9px/11px Inter_500Medium,
    sans-serif;
  align-content: center;
  min-height: 24px;
}

.web-map [class*='-ctrl-attrib'] a {
  color: inherit;
}

.web-map [class*='-ctrl-attrib-button'] {
  filter: invert(1);
}
