/* The color names and values are those of apps/mobile/src/theme/colors.ts. */
:root {
  --pageBackground: #F5F1E8;
  --cardBackground: #FFFFFF;
  --insetBackground: #ECE7DA;
  --border: #E3DDCE;
  --inputBorder: #7F8A92;
  --headerBackground: #0A3A57;
  --onHeader: #FFFFFF;
  --text: #14212B;
  --textMuted: #55636E;
  --primaryFill: #0B5C8A;
  --onFill: #FFFFFF;
  --accent: #F5B82E;
  --questionText: #0B5C8A;
  --questionTint: #DDEEF8;
  --guideText: #7D4E00;
  --guideTint: #FDEFC8;
  --listingText: #0A6659;
  --listingTint: #D8F1EA;
  --classifiedText: #A03B12;
  --classifiedTint: #FDE5D6;
  --eventText: #5A39AE;
  --eventTint: #EBE5FB;
  --providerText: #992A59;
  --providerTint: #FBE3ED;
  --newsText: #3B5263;
  --newsTint: #E3EAEF;
  --successText: #17663A;
  --successTint: #DDF3E3;
  --dangerText: #A8231C;
  --dangerTint: #FCE4E1;
}

@media (prefers-color-scheme: dark) {
  :root {
    --pageBackground: #0E171E;
    --cardBackground: #19252F;
    --insetBackground: #22313D;
    --border: #2A3A47;
    --inputBorder: #71828F;
    --headerBackground: #082A40;
    --onHeader: #FFFFFF;
    --text: #EEF3F6;
    --textMuted: #A3B2BD;
    --primaryFill: #1673A8;
    --onFill: #FFFFFF;
    --accent: #F5B82E;
    --questionText: #86C9F2;
    --questionTint: #123247;
    --guideText: #F6CB6B;
    --guideTint: #3A2E12;
    --listingText: #74D8C4;
    --listingTint: #11362F;
    --classifiedText: #FBAC85;
    --classifiedTint: #412416;
    --eventText: #C3B0F8;
    --eventTint: #2B2450;
    --providerText: #F5A3C6;
    --providerTint: #411E2E;
    --newsText: #B7C9D6;
    --newsTint: #263641;
    --successText: #86DBA4;
    --successTint: #153522;
    --dangerText: #FCA59D;
    --dangerTint: #451D1A;
  }
}

.tone-question { color: var(--questionText); background: var(--questionTint); }
.tone-guide { color: var(--guideText); background: var(--guideTint); }
.tone-listing { color: var(--listingText); background: var(--listingTint); }
.tone-classified { color: var(--classifiedText); background: var(--classifiedTint); }
.tone-event { color: var(--eventText); background: var(--eventTint); }
.tone-provider { color: var(--providerText); background: var(--providerTint); }
.tone-news { color: var(--newsText); background: var(--newsTint); }
.tone-success { color: var(--successText); background: var(--successTint); }
.tone-danger { color: var(--dangerText); background: var(--dangerTint); }

@font-face {
  font-family: "Bricolage Grotesque";
  font-weight: 700;
  font-display: swap;
  src: url(bricolage-grotesque-700.woff2) format("woff2");
}

@font-face {
  font-family: Figtree;
  font-weight: 300 900;
  font-display: swap;
  src: url(figtree.woff2) format("woff2");
}
