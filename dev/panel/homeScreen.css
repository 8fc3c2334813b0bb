.widget,
.notification {
  --primary: light-dark(#0b6b5b, #7ad7c1);
  --surface: light-dark(#fff, #1a2220);
  --track: light-dark(#e2e8e5, #2f3a36);
  display: flex;
  box-sizing: border-box;
  margin-bottom: 12px;
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font-size: 15px;
  font-variant-numeric: tabular-nums;
  line-height: 1.25;
  text-decoration: none;
  overflow-wrap: anywhere;

  small {
    display: block;
    color: light-dark(#55625d, #a9b7b1);
    font-size: 12px;
  }
}

.widget {
  height: 152px;

  .timer {
    flex: 1;
  }

  .timer b {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }

  time {
    color: var(--primary);
    font-size: 26px;
    font-weight: 700;
  }
}

.widget.small {
  flex-direction: column;
  width: 152px;
  padding: 14px;

  .day {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 4px;
  }

  .day * {
    font-size: 13px;
  }

  .bar {
    width: 100%;
    height: 6px;
    border-radius: 3px;
    background: linear-gradient(to right, var(--primary) var(--done), var(--track) 0);
  }
}

.widget.medium {
  align-items: center;
  gap: 16px;
  padding: 0 20px;

  .day {
    display: grid;
    justify-items: center;
  }

  .ring {
    display: grid;
    place-items: center;
    width: 72px;
    height: 72px;
    margin-bottom: 6px;
    border-radius: 50%;
    background:
      radial-gradient(var(--surface) 27.5px, transparent 28.5px),
      conic-gradient(var(--primary) var(--done), var(--track) 0);
    font-size: 16px;
  }
}

.notification {
  align-items: center;
  padding-left: 16px;

  a {
    flex: 1;
    padding: 12px 8px 12px 0;
    color: inherit;
    text-decoration: none;
  }

  button {
    min-height: 48px;
    padding: 0 16px;
    border: 0;
    background: none;
    color: var(--primary);
    font: inherit;
    font-weight: 700;
    cursor: pointer;
  }
}
