import { useRef } from 'react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import type { Match } from '@data/api/generated/types.gen';
import { findCurrentRoundIndex } from '@domain/bracket';
import { type BracketRound, buildBracketRounds } from '@domain/bracket';
import { useAppSize } from '@ui/shared/components/AppSizeProvider';
import { ListCard } from '@ui/shared/components/Card';
import { Column, Row } from '@ui/shared/components/Flex';
import { ScrollBody } from '@ui/shared/components/ScrollBody';
import { Section, SectionHeader } from '@ui/shared/components/Section';
import { useLocale } from '@ui/shared/i18n/LocaleProvider';
import { MatchRow } from '@ui/shared/matches/MatchRow';
import { SPACING, TRANSITION_MS } from '@ui/shared/theme/metrics';
import { useTheme } from '@ui/shared/theme/useTheme';

import { BracketMatchCard } from './BracketMatchCard';
import { BRACKET_COLUMN_GAP, type BracketConnector, computeBracketLayout } from '../bracketLayout';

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
  const thirdPlaceMatch = matches.find(
    match => match.stage === 'third' && match.status !== 'cancelled',
  );
  return (
    <ScrollBody>
      {rounds.length > 0 ? <RoundScroller rounds={rounds} /> : emptyState}
      {thirdPlaceMatch && (
        <Section title={t('stages.third')}>
          <ListCard>
            <MatchRow match={thirdPlaceMatch} caption={formatDay(thirdPlaceMatch.kickoffUtc)} />
          </ListCard>
        </Section>
      )}
    </ScrollBody>
  );
}

function RoundScroller({ rounds }: { rounds: BracketRound[] }): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  // Two rounds are visible, so the final is never the first of them.
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(() =>
    Math.max(0, Math.min(findCurrentRoundIndex(rounds), rounds.length - 2)),
  );
  const visibleWidth = useAppSize().width - SPACING.lg - OVERFLOW_WIDTH;
  const cardWidth = Math.max(MIN_CARD_WIDTH, visibleWidth / 2 - BRACKET_COLUMN_GAP);
  const columnWidth = cardWidth + BRACKET_COLUMN_GAP;
  const { cards, connectors, width, height } = computeBracketLayout(
    rounds,
    Math.min(firstVisibleIndex, rounds.length - 1),
    { cardWidth, cardHeight: CARD_HEIGHT },
  );

  function scrollToFirstVisibleRound(): void {
    scrollRef.current?.scrollTo({ x: firstVisibleIndex * columnWidth, animated: false });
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
        <Row style={styles.titles} onLayout={scrollToFirstVisibleRound}>
          {rounds.map(({ stage }) => (
            <View key={stage} style={{ width: cardWidth }}>
              <SectionHeader title={t(`rounds.${stage}`)} />
            </View>
          ))}
        </Row>
        <View style={[styles.diagram, { width, height }]}>
          {connectors.map(connector => (
            <Connector key={connector.matchId} {...connector} />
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

function Connector({ left, startY, endY }: BracketConnector): ReactNode {
  const { connector: borderColor } = useTheme().colors;
  const elbowPosition = { left, top: Math.min(startY, endY), height: Math.abs(endY - startY) };
  return (
    <>
      <View
        style={[
          styles.line,
          startY < endY ? styles.downElbow : styles.upElbow,
          elbowPosition,
          { borderColor },
        ]}
      />
      <View
        style={[
          styles.line,
          styles.straight,
          { left: left + BRACKET_COLUMN_GAP / 2, top: endY, borderColor },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.lg },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  titles: { gap: BRACKET_COLUMN_GAP },
  line: { position: 'absolute', width: BRACKET_COLUMN_GAP / 2 },
  straight: { borderTopWidth: 1 },
  downElbow: { borderTopWidth: 1, borderRightWidth: 1, borderTopRightRadius: SPACING.sm },
  upElbow: { borderBottomWidth: 1, borderRightWidth: 1, borderBottomRightRadius: SPACING.sm },
  diagram: { overflow: 'hidden' },
  card: { position: 'absolute', height: CARD_HEIGHT },
});
