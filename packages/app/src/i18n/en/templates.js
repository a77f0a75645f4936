const joinParagraphs = (...paragraphs) => paragraphs.join('\n\n');

export const templates = {
  title: 'Templates',
  subtitle: 'Starting points to edit. Any of them can lose money.',
  all: 'All templates',
  use: 'Use template',
  usePromptOnly: 'Prompt only',
  replacesNotice:
    'The template replaces your prompt, context and limits. Undo brings the prompt back.',
  applied: '{{name}} applied',
  strategies: {
    trend: {
      name: 'Trend pullback',
      summary: 'Joins the 4h trend after a dip. Struggles in sideways markets.',
      prompt: joinParagraphs(
        'Trade with the 4h trend only. It is up when the EMA 20 is above the EMA 50 and price is above both, and down in the opposite case. Otherwise hold.',
        'Entry: in an uptrend, go long when the 15m RSI has dipped below 45 and closes back above it. In a downtrend, go short when it has risen above 55 and closes back below it. Skip the trade if price is more than two ATR from the 4h EMA 20.',
        'Exit: close when a 4h candle closes on the wrong side of the EMA 50. Once the trade has gained one 4h ATR, move the stop to the entry price.',
        'Changing conditions: after two losses in a row, hold until the next 4h candle confirms the trend. When in doubt, hold.'
      )
    },
    range: {
      name: 'Range trader',
      summary: 'Fades the edges of a quiet range. Loses when the range breaks.',
      prompt: joinParagraphs(
        'Trade only while the market is moving sideways: the 1h ADX is below 20.',
        'Entry: go long when a 15m candle closes back inside the lower Bollinger Band with the RSI below 35. Go short when one closes back inside the upper band with the RSI above 65. Prefer a limit order near the band. Skip the trade unless the distance to the middle band is at least four times the fees.',
        'Exit: close at the middle band. Cancel an entry that has not filled after two candles.',
        'Changing conditions: if the 1h ADX rises above 25, the range is over. Close the position and hold.'
      )
    },
    breakout: {
      name: 'Squeeze breakout',
      summary:
        'Waits for a tight market to break. Expect many small false starts.',
      prompt: joinParagraphs(
        'Look for a market whose 1h Bollinger Bands have narrowed while the ATR has fallen. Do nothing until it breaks.',
        'Entry: go long when a 1h candle closes above the highest high of the candles before it, on at least twice their average volume, with OBV rising. Go short on the mirror image. Do not trade against the direction of the 4h chart. If several markets break together, take the one with the most open interest.',
        'Exit: close if a candle closes back inside the old range. After a gain of two ATR, close half and move the stop to the entry price.',
        'Changing conditions: if the breakout candle is taller than three ATR, the move is spent. Hold.'
      )
    },
    funding: {
      name: 'Funding fade',
      summary: 'Leans against a crowded side. Crowds can be right for days.',
      prompt: joinParagraphs(
        'Trade against a crowded market, but only once price has begun to turn. Use funding and open interest to judge the crowd.',
        'Entry: go short when funding is above 0.004% an hour, the 4h RSI is above 70 and a 1h candle closes below the VWAP. Go long when funding is below -0.002% an hour, the 4h RSI is below 30 and a 1h candle closes above the VWAP. High funding alone is never enough.',
        'Exit: close when the 4h RSI returns to 50, or when two 1h candles in a row close on the wrong side of the VWAP.',
        'Changing conditions: after a stop, leave that market alone until the whole setup forms again.'
      )
    },
    news: {
      name: 'News reaction',
      summary: 'Follows major news once price agrees. Often arrives late.',
      prompt: joinParagraphs(
        'Act only on news from the last two hours that clearly matters for the market: regulation, a large hack or a major economic release. Opinions, forecasts and rumors are not news.',
        'Entry: go long on good news when two 5m candles in a row close above the VWAP on rising volume. Go short on bad news when two close below it. Skip the trade if price has already moved more than two 1h ATR since the headline.',
        'Exit: close when price crosses back through the VWAP, when the story is denied, or after six hours.',
        'Changing conditions: be flat from 30 minutes before a major event on the economic calendar until 15 minutes after it. If headlines are missing or stale, hold.'
      )
    },
    dip: {
      name: 'Patient dip buyer',
      summary: 'Long only, without leverage. Sits out for weeks at a time.',
      prompt: joinParagraphs(
        'Buy dips in a rising market, and never short. The market is rising when the 1d close is above the SMA 200 and the SMA 50 is above the SMA 200.',
        'Entry: go long when the 4h RSI has fallen below 35 and a 4h candle then closes above the high of the one before it. Most of the time there is no trade.',
        'Exit: close half when the 4h RSI passes 70, and move the stop to the entry price. Close the rest on a 1d close below the SMA 50.',
        'Changing conditions: on a 1d close below the SMA 200, close everything and hold until price is back above it.'
      )
    }
  },
  sectionsTitle: 'Insert a section',
  sectionsSubtitle: 'It goes after the paragraph that you are in.',
  groups: { entry: 'Entry', exit: 'Exit', conditions: 'Changing conditions' },
  sections: {
    confirmation: {
      name: 'Wait for confirmation',
      text: 'Entry: act only on a closed candle whose volume is above the recent average, and only when all timeframes point the same way.'
    },
    pullback: {
      name: 'Do not chase',
      text: 'Entry: after three strong candles in one direction, wait for a pullback. Cancel a resting entry that has not filled after three candles.'
    },
    sizing: {
      name: 'Size by conviction',
      text: 'Entry: use the full order size only when every condition is met. If one is borderline, use half. If two are, hold.'
    },
    invalidation: {
      name: 'Leave when proven wrong',
      text: 'Exit: with each entry, state the price or signal that would prove it wrong. Close as soon as that happens, without waiting for the stop.'
    },
    protectGains: {
      name: 'Protect a gain',
      text: 'Exit: once the gain equals the distance to the stop, close half and move the stop to the entry price.'
    },
    timeLimit: {
      name: 'Time limit',
      text: 'Exit: close a position that has not moved in its favor after twelve hours.'
    },
    volatility: {
      name: 'Wild markets',
      text: 'Changing conditions: when candles are more than twice their usual height, open nothing until they calm down.'
    },
    losingStreak: {
      name: 'Losing streak',
      text: 'Changing conditions: after two losing trades in a row, halve the order size until a trade wins.'
    },
    missingData: {
      name: 'Missing data',
      text: 'Changing conditions: if anything that you rely on is marked missing or stale, open nothing and manage only what is already open.'
    }
  }
};
