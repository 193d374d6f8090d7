.phone-frame {
  position: relative;
  flex: none;
  width: min(390px, 100vw - 20px);
  height: min(844px, 100vh - 52px);
  border: 10px solid #0c1116;
  border-radius: 50px;
  background: #0c1116;
  box-shadow:
    0 0 0 2px #41505c,
    0 24px 60px #06283d55;
}

.phone-frame iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 40px;
  background: var(--card);
}

.island,
.home-bar {
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 14px;
  pointer-events: none;
}

.island {
  top: 10px;
  width: 112px;
  height: 28px;
  background: #0c1116;
  color: #ffc45c;
  font: 13px/28px SourceSans3-Semibold;
  text-align: center;
}

.home-bar {
  bottom: 7px;
  width: 128px;
  height: 5px;
  background: var(--text);
}
