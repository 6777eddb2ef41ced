.viewfinder {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: radial-gradient(#41332b, #17120f);
}
.viewfinder[data-torch='true'] {
  background: radial-gradient(#9c8672, #2b211b);
}
.viewfinder img {
  position: absolute;
  top: calc(env(safe-area-inset-top) + 86px);
  left: 54px;
  width: calc(100% - 108px);
  height: calc(
    100% - env(safe-area-inset-top) - max(env(safe-area-inset-bottom), 16px) -
      246px
  );
  object-fit: contain;
}

/* Shown only at phone width, where the dev panel is hidden. */
.viewfinder label {
  position: absolute;
  top: calc(env(safe-area-inset-top) + 88px);
  max-width: 56%;
  display: flex;
  align-items: center;
  padding: 0 12px;
  border-radius: 16px;
  background: rgb(0 0 0 / 70%);
  color: #fff;
  font: 12px monospace;
}
.viewfinder select {
  min-width: 0;
  min-height: 24px;
  margin-left: 6px;
  border: 0;
  background: #000;
  color: inherit;
  font: inherit;
}
@media (min-width: 700px) {
  .viewfinder label {
    display: none;
  }
}
