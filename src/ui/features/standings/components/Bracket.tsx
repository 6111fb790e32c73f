import { useRef, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import type { Match } from '@data/api/generated/types.gen';
import { findCurrentRoundIndex, type BracketRound, buildBracketRounds } from '@domain/bracket';
import { useAppSize } from '@ui/shared/components/AppSizeProvider';
import { Column, Row } from '@ui/shared/components/Flex';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { Typography } from '@ui/shared/components/Typography';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { MatchSection } from '@ui/shared/matches/MatchSection';
import { SPACING, TRANSITION_MS } from '@ui/shared/theme/metrics';
import { DENSE_TEXT_MAX_SCALE } from '@ui/shared/theme/typography';

import { BracketConnectorLine } from './BracketConnectorLine';
import { BracketMatchCard } from './BracketMatchCard';
import { BRACKET_COLUMN_GAP, computeBracketLayout } from '../bracketLayout';

const CARD_HEIGHT = 96;
const MIN_CARD_WIDTH = 160;
// The part of the third round that shows at the edge, as a hint that the bracket scrolls.
const OVERFLOW_WIDTH = 12;
const CARD_TRANSITION = LinearTransition.duration(TRANSITION_MS);

export function Bracket({
  matches,
  emptyState,
}: {
  matches: Match[];
  emptyState: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useLocale();
  const rounds = buildBracketRounds(matches);
  const thirdPlaceMatches = matches.filter(
    match => match.stage === 'third' && match.status !== 'cancelled',
  );
  return (
    <ScrollBody>
      {rounds.length > 0 ? <RoundScroller rounds={rounds} /> : emptyState}
      <MatchSection
        title={t('rounds.third')}
        matches={thirdPlaceMatches}
        formatCaption={match => formatDay(match.kickoffUtc)}
      />
    </ScrollBody>
  );
}

function RoundScroller({ rounds }: { rounds: BracketRound[] }): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const currentIndex = findCurrentRoundIndex(rounds);
  // Two rounds are visible, so the final is never the first of them.
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(
    Math.max(0, Math.min(currentIndex, rounds.length - 2)),
  );
  const visibleWidth = useAppSize().width - SPACING.lg - OVERFLOW_WIDTH;
  const cardWidth = Math.max(MIN_CARD_WIDTH, visibleWidth / 2 - BRACKET_COLUMN_GAP);
  const columnWidth = cardWidth + BRACKET_COLUMN_GAP;
  const { cards, connectors, width, height } = computeBracketLayout(
    rounds,
    Math.min(firstVisibleIndex, rounds.length - 1),
    { cardWidth, cardHeight: CARD_HEIGHT },
  );

  function scrollToCurrentRound(): void {
    scrollRef.current?.scrollTo({ x: currentIndex * columnWidth, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={columnWidth}
      decelerationRate="fast"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) =>
        setFirstVisibleIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / columnWidth)))
      }
      style={styles.scroller}
    >
      <Column style={styles.content}>
        {/* Unlike the diagram, the titles are not laid out again while the user scrolls. */}
        <Row style={styles.titles} onLayout={scrollToCurrentRound}>
          {rounds.map(({ stage }) => (
            <Typography
              key={stage}
              role="heading"
              variant="overline"
              color="muted"
              maxScale={DENSE_TEXT_MAX_SCALE}
              style={[styles.title, { width: cardWidth }]}
            >
              {t(`rounds.${stage}`)}
            </Typography>
          ))}
        </Row>
        <View style={[styles.diagram, { width, height }]}>
          {connectors.map(connector => (
            <BracketConnectorLine key={connector.matchId} {...connector} />
          ))}
          {cards.map(({ match, left, top }) => (
            <Animated.View
              key={match.id}
              layout={CARD_TRANSITION}
              style={[styles.card, { left, top, width: cardWidth }]}
            >
              <BracketMatchCard match={match} />
            </Animated.View>
          ))}
        </View>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.lg },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  title: { paddingHorizontal: SPACING.xs },
  titles: { gap: BRACKET_COLUMN_GAP },
  diagram: { overflow: 'hidden' },
  card: { position: 'absolute', height: CARD_HEIGHT },
});
