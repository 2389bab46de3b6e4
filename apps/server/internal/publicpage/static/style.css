* { box-sizing: border-box; margin: 0; }

body {
  --gutter: max(16px, 50% - 320px);
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  min-height: 100dvh;
  color: var(--text);
  background: var(--pageBackground);
  font: 1rem/1.47 Figtree, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

main { display: flex; flex: 1; flex-direction: column; gap: 14px; padding: 16px var(--gutter); }
ul { padding: 0; list-style: none; }
a { color: var(--questionText); }
a:active, button:active { opacity: 0.7; }
:focus-visible { outline: 3px solid var(--questionText); outline-offset: 2px; }

h1, h2, .brand, .price { font-family: "Bricolage Grotesque", system-ui, sans-serif; font-weight: 700; line-height: 1.2; }
h1 { font-size: 1.75rem; }
.card h1 { font-size: 1.5rem; }
h2, .price { font-size: 1.25rem; }
main > h2 { margin-top: 6px; }
h3 { font-size: 1.0625rem; line-height: 1.3; }
.price { color: var(--questionText); }
.muted { color: var(--textMuted); font-size: 0.9375rem; }
.prose { white-space: pre-line; }

.site-header {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  padding: 4px var(--gutter);
  background: var(--headerBackground) url(waves.svg);
}
.site-header a { display: flex; align-items: center; gap: 10px; min-height: 48px; color: var(--onHeader); outline-color: var(--accent); }
.brand { font-size: 1.375rem; text-decoration: none; }
.language { font-size: 0.9375rem; font-weight: 600; text-underline-offset: 4px; }

.site-footer { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 20px; padding: 0 var(--gutter) 12px; }
.site-footer a { padding: 14px 0; color: var(--textMuted); font-size: 0.875rem; }

.card { overflow: hidden; border: 1px solid var(--border); border-radius: 18px; background: var(--cardBackground); box-shadow: 0 1px 3px rgba(20, 33, 43, 0.06); }
.card-body { display: flex; flex-direction: column; gap: 12px; padding: 16px; }
.band { padding: 10px 16px; font-size: 0.75rem; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; }
.banner { padding: 12px 14px; border-radius: 14px; font-size: 0.9375rem; font-weight: 600; }
.badges { display: flex; flex-wrap: wrap; gap: 6px; }
.badges li { padding: 3px 8px; border-radius: 8px; font-size: 0.8125rem; font-weight: 600; }
.bullets { display: grid; gap: 6px; padding-left: 20px; list-style: disc; }

.illustration { display: block; width: 100%; height: auto; max-height: 280px; object-fit: cover; }
.photos { display: flex; gap: 4px; overflow-x: auto; scroll-snap-type: x mandatory; }
.photos img { flex: 1 0 88%; min-width: 0; aspect-ratio: 4 / 3; object-fit: cover; background: var(--insetBackground); scroll-snap-align: center; }

.tiles { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(10rem, 100%), 1fr)); gap: 10px; }
.tiles li { padding: 14px; border-radius: 18px; }
.tiles p { margin-top: 4px; color: var(--text); font-size: 0.875rem; }

.invitation { display: flex; align-items: center; gap: 12px; padding: 14px; border-radius: 18px; background: var(--insetBackground); font-size: 0.9375rem; }
.action-bar { position: sticky; bottom: 0; padding: 12px var(--gutter); border-top: 1px solid var(--border); background: var(--cardBackground); }

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 52px;
  padding: 8px 12px;
  border: 0;
  border-radius: 14px;
  color: var(--onFill);
  background: var(--primaryFill);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.secondary { min-height: 48px; color: var(--questionText); background: var(--questionTint); }
.button.danger { color: var(--cardBackground); background: var(--dangerText); }
.buttons { display: flex; flex-wrap: wrap; gap: 8px; }
.buttons .button { flex: 1 1 auto; }
.text-button { padding: 12px; font-weight: 600; text-align: center; }

.field { display: flex; flex-direction: column; gap: 6px; }
.field label { font-weight: 600; }
.field input { width: 100%; min-height: 52px; padding: 0 14px; border: 1px solid var(--inputBorder); border-radius: 14px; color: inherit; background: none; font: inherit; }
.field input[aria-invalid] { border-color: var(--dangerText); outline-color: var(--dangerText); }
.field input:focus-visible { outline-width: 2px; outline-offset: -1px; }
.field-error { color: var(--dangerText); font-size: 0.875rem; font-weight: 600; }
.checkbox { display: flex; align-items: center; gap: 12px; min-height: 48px; }
.checkbox input { flex: none; width: 24px; height: 24px; accent-color: var(--primaryFill); }
