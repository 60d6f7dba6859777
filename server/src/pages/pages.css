html {
  scroll-padding-block: 16px 104px;
}

body {
  --header-height: 68px;
  padding-bottom: 120px;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 24px;
}

section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
}

ul,
ol,
figure {
  margin: 0;
  padding: 0;
}

ul {
  list-style: none;
}

h1 {
  text-wrap: balance;
}

/* Keeps a stop's two-line title above the dock on a short screen. */
@media (max-height: 699px) {
  body {
    --header-height: 52px;
  }

  h1 {
    font-size: 1.5rem;
  }
}

h2 {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  color: var(--color-accent);
  font-size: 1.25rem;
}

strong {
  font-weight: 600;
}

small,
figcaption {
  display: block;
  color: var(--color-secondary);
  font-size: 0.875rem;
  font-weight: 500;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.icon {
  flex: none;
  width: 1.15em;
  height: 1.15em;
}

.round-icon {
  flex: none;
  width: var(--size-target);
  height: var(--size-target);
  padding: 12px;
  overflow: visible;
  border-radius: 50%;
  background: var(--color-chip);
}

.button {
  gap: 10px;
}

.description {
  color: var(--color-secondary);
  white-space: pre-line;
}

.site-header {
  position: relative;
  z-index: 1;
  height: var(--header-height);
  padding: 0;
}

.dock {
  position: fixed;
  z-index: 2;
  inset: auto 0 0;
  max-width: 32rem;
  margin: 0 auto;
  padding: 12px var(--size-gutter) 16px;
  border-top: 1px solid var(--color-line);
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  background: var(--color-raised);
}

.dock audio {
  display: block;
  width: 100%;
  color-scheme: light;
  zoom: 1.1;
}

.dock audio::-webkit-media-controls-enclosure {
  background: var(--color-accent);
}

.dock audio::-webkit-media-controls-current-time-display,
.dock audio::-webkit-media-controls-time-remaining-display {
  font:
    600 0.875rem 'Figtree Variable',
    sans-serif;
  text-shadow: none;
}

/* On a narrow screen the volume button would leave the seek bar too short to drag. */
@media (max-width: 374px) {
  .dock audio::-webkit-media-controls-volume-control-container {
    display: none;
  }
}

.cover {
  position: relative;
  margin: calc(-1 * var(--header-height)) calc(-1 * var(--size-gutter)) -52px;
  background: var(--color-chip);
}

.cover img {
  display: block;
  width: 100%;
  max-height: 34vh;
  min-height: 160px;
  aspect-ratio: 4 / 3;
  object-fit: cover;
}

.cover::after {
  content: '';
  position: absolute;
  inset: 0 0 auto;
  height: 120px;
  background: linear-gradient(var(--color-ground), transparent);
  opacity: 0.85;
}

.overview {
  position: relative;
  gap: 16px;
  margin: 0 calc(-1 * var(--size-gutter));
  padding: var(--size-gutter) var(--size-gutter) 0;
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  background: var(--color-ground);
}

.badges {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.badges li {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 5px 10px;
  border-radius: var(--radius-sheet);
  background: var(--color-chip);
  font-size: 0.75rem;
  font-weight: 600;
}

.badge-official {
  color: var(--color-info);
}

.badge-exclusive {
  color: var(--color-exclusive);
}

.badge-language {
  color: var(--color-secondary);
  text-transform: capitalize;
}

.byline {
  margin-top: 6px;
  color: var(--color-secondary);
  font-size: 1rem;
}

.byline span {
  display: inline-block;
}

.stats {
  display: flex;
  text-align: center;
  line-height: 1.35;
}

.stats li {
  flex: 1 1 auto;
  padding: 0 6px;
}

.stats li + li {
  border-left: 1px solid var(--color-line);
}

.stats strong {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 5px;
  font-size: 1.25rem;
  font-weight: 700;
}

.stats .icon {
  color: var(--color-accent);
  fill: currentcolor;
  font-size: 0.75em;
}

.number-box {
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 10px;
  margin: 0;
  padding: 16px;
  border-radius: var(--radius-card);
  background: var(--color-raised);
}

.number-box label,
.number-box .stop-error {
  grid-column: 1 / -1;
}

.number-box input {
  background: var(--color-ground);
  caret-color: var(--color-accent);
  font-size: 1.75rem;
  font-weight: 700;
  text-align: center;
}

.number-box input:focus-visible {
  outline-offset: -1px;
}

.stop-error {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--color-danger);
  font-weight: 600;
}

.stop-row,
.back-link {
  display: flex;
  align-items: center;
  gap: 14px;
  color: inherit;
  line-height: 1.35;
  text-decoration: none;
}

.stop-row:active,
.back-link:active {
  opacity: 0.7;
}

.stop-row {
  padding: 7px 0;
}

.stop-row img {
  flex: none;
  border-radius: var(--radius-thumbnail);
  background: var(--color-chip);
  object-fit: cover;
}

.stop-row .icon {
  margin-left: auto;
  color: var(--color-muted);
}

.pager {
  display: flex;
  gap: 10px;
}

.app-link {
  display: grid;
  gap: 10px;
}

.app-link p {
  color: var(--color-muted);
  font-size: 0.875rem;
  text-align: center;
  text-wrap: balance;
}

.back-link {
  margin-bottom: -8px;
}

.back-link span {
  min-width: 0;
}

.back-link strong {
  display: block;
  overflow: hidden;
  font-size: 1rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.photos {
  display: flex;
  gap: var(--size-gutter);
  margin: 0 calc(-1 * var(--size-gutter)) -8px;
  padding: 0 var(--size-gutter);
  overflow-x: auto;
  scroll-snap-type: x mandatory;
  scrollbar-width: thin;
}

.photos figure {
  position: relative;
  flex: 0 0 100%;
  scroll-snap-align: center;
}

.photos img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: var(--radius-card);
  background: var(--color-raised);
  object-fit: contain;
}

.photos a {
  display: block;
  border-radius: var(--radius-card);
  outline-offset: -2px;
}

.photos figcaption {
  margin-top: 8px;
}

.photo-count {
  position: absolute;
  top: 12px;
  right: 12px;
  padding: 3px 10px;
  border-radius: var(--radius-sheet);
  background: var(--color-ground);
  font-size: 0.75rem;
  font-weight: 700;
}

.stop-number {
  color: var(--color-accent);
  font-size: 0.9375rem;
  font-weight: 700;
}

.directions {
  display: flex;
  gap: 8px;
  margin-top: 8px;
  color: var(--color-secondary);
  font-size: 0.9375rem;
}

.directions .icon {
  margin-top: 0.175em;
}

.transcript p {
  line-height: 1.6;
  white-space: pre-line;
}

.callouts {
  display: grid;
  gap: 16px;
}

.callouts li {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 12px;
  color: var(--color-accent);
}

.callouts strong {
  display: block;
  font-size: 0.875rem;
  font-weight: 700;
}

.quiz ol {
  display: grid;
  gap: 4px;
  padding-inline-start: 1.5em;
  list-style: upper-alpha;
}

.quiz li::marker {
  color: var(--color-accent);
  font-weight: 700;
}

.quiz summary {
  width: fit-content;
  min-height: var(--size-target);
  margin-top: 4px;
  font-size: 0.9375rem;
}

.quiz summary::-webkit-details-marker {
  display: none;
}

.quiz details strong {
  display: block;
  margin-top: 12px;
  color: var(--color-success);
}
