"""Detects a hazard in a question's text by evaluating the table in keyword_rules.py."""

import re
import unicodedata
from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from itertools import pairwise

from app.answers import keyword_rules as rules
from app.answers.enums import Hazard, Topic
from app.answers.keyword_rules import Rule, Vocabulary

# Applied in order to the text and to the vocabulary, so that homophones compare equal.
SPELLING_SUBSTITUTIONS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"[\u0300-\u036f]", ""),
        (r"ch", "x"),
        (r"h", ""),
        (r"v", "b"),
        (r"nb", "mb"),
        (r"ll+|y", "i"),
        (r"z|c(?=[ei])", "s"),
        (r"qu?|c", "k"),
        (r"g(?=[ei])", "j"),
        (r"rrr+", "rr"),  # "rr" stays, because it distinguishes "perro" from "pero".
        (r"rr(?![a-z*])", "r"),
        (r"([^r])\1+", r"\1"),
        (r"ao\b", "ado"),
        (r"\bno se ke?\b", "nose"),  # "no sé qué" negates nothing.
        (r"\d+", " 0 "),
        (r"[!?;\n]", "."),
        (r"[:()]", ","),
    ]
]
TOKEN_PATTERN = re.compile(r"[a-z0]+|[.,]")
TERM_PATTERN = re.compile(r"[a-z0*|]+")
# The number of tokens before a RESOLVED clause that it also cancels.
RESOLVED_SCOPE = 15
MODIFIERS = (
    rules.IDIOM,
    rules.NEGATION,
    rules.NEGATION_BRIDGE,
    rules.CONJUNCTION,
    rules.PAST,
    rules.PRESENT,
    rules.HYPOTHETICAL,
    rules.RESOLVED,
)

# The start and end token indices of each match of each vocabulary.
Spans = defaultdict[Vocabulary, list[tuple[int, int]]]
# The ascending start indices of the matches that the rules may use.
Occurrences = defaultdict[Vocabulary, list[int]]


@dataclass
class TrieNode:
    """A node of the phrase trie. An edge is a word, or a stem that ends in "*"."""

    children: dict[str, "TrieNode"] = field(default_factory=dict)
    vocabularies: set[Vocabulary] = field(default_factory=set)


def normalize_spelling(text: str) -> str:
    """Return text in lower case, without accents and with one spelling per sound."""
    normalized = unicodedata.normalize("NFD", text.lower())
    for pattern, replacement in SPELLING_SUBSTITUTIONS:
        normalized = pattern.sub(replacement, normalized)
    return normalized


STOP_WORDS = frozenset(normalize_spelling(rules.STOP_WORDS).split())


def split_words(text: str, pattern: re.Pattern[str]) -> list[str]:
    return [word for word in pattern.findall(normalize_spelling(text)) if word not in STOP_WORDS]


def build_trie(vocabularies: Iterable[Vocabulary]) -> TrieNode:
    root = TrieNode()
    for vocabulary in vocabularies:
        for phrase in vocabulary.split(","):
            nodes = [root]
            for term in split_words(phrase, TERM_PATTERN):
                nodes = [
                    node.children.setdefault(edge, TrieNode())
                    for node in nodes
                    for edge in term.split("|")
                ]
            for node in nodes:
                node.vocabularies.add(vocabulary)
    return root


def collect_edges(node: TrieNode) -> set[str]:
    return set(node.children).union(*map(collect_edges, node.children.values()))


def collect_vocabularies() -> set[Vocabulary]:
    vocabularies = set(MODIFIERS)
    for hazard_rules in rules.RULES.values():
        for rule in hazard_rules:
            vocabularies.update([rule.trigger, rule.context, rule.subject, *rule.unless])
    return vocabularies - {""}


TRIE = build_trie(collect_vocabularies())
EDGES = collect_edges(TRIE)
MAX_EDGE_LENGTH = max(map(len, EDGES))


def find_edges(token: str) -> list[str]:
    """Return the trie edges that token matches: the word itself and its stems."""
    stems = [token[:length] + "*" for length in range(2, min(len(token), MAX_EDGE_LENGTH) + 1)]
    return [edge for edge in (token, *stems) if edge in EDGES]


def find_spans(tokens: list[str]) -> Spans:
    """Match every phrase against tokens, in one pass that advances all partial matches."""
    edges_by_token = {token: find_edges(token) for token in set(tokens)}
    spans: Spans = defaultdict(list)
    partial_matches: list[tuple[int, TrieNode]] = []
    for index, token in enumerate(tokens):
        partial_matches.append((index, TRIE))
        candidates, partial_matches = partial_matches, []
        for edge in edges_by_token[token]:
            for start, node in candidates:
                if child := node.children.get(edge):
                    partial_matches.append((start, child))
                    for vocabulary in child.vocabularies:
                        spans[vocabulary].append((start, index + 1))
    return spans


def collect_indices(spans: Spans, vocabulary: Vocabulary) -> set[int]:
    return {index for start, end in spans[vocabulary] for index in range(start, end)}


def find_negated_indices(spans: Spans) -> set[int]:
    """Return the indices after each NEGATION, up to the first word that is no NEGATION_BRIDGE."""
    negations = {start for start, _ in spans[rules.NEGATION]}
    bridges = collect_indices(spans, rules.NEGATION_BRIDGE)
    negated = set()
    for negation_index in negations:
        index = negation_index + 1
        while index in bridges:
            negated.add(index)
            index += 1
        negated.add(index)
    return negated - negations


def find_inactive_indices(tokens: list[str], spans: Spans, idioms: set[int]) -> set[int]:
    """Return the indices of the tokens that describe something resolved, past or hypothetical."""
    resolved = collect_indices(spans, rules.RESOLVED)
    hypothetical = {start for start, _ in spans[rules.HYPOTHETICAL]} - idioms
    past = {start for start, _ in spans[rules.PAST]} - idioms
    if not (resolved or hypothetical or past):
        return set()
    present = collect_indices(spans, rules.PRESENT)
    boundaries = {index for index, token in enumerate(tokens) if token in ".,"}
    boundaries |= collect_indices(spans, rules.CONJUNCTION)

    inactive: set[int] = set()
    for start, end in pairwise(sorted({0, *boundaries, len(tokens)})):
        clause = range(start, end)
        if not resolved.isdisjoint(clause):
            inactive.update(range(start - RESOLVED_SCOPE, end))
        elif not past.isdisjoint(clause) and present.isdisjoint(clause):
            inactive.update(clause)
        elif markers := hypothetical.intersection(clause):
            inactive.update(range(min(markers), end))
    return inactive


def find_occurrences(topic: Topic, text: str) -> Occurrences:
    tokens = split_words(text, TOKEN_PATTERN)
    spans = find_spans(tokens)
    idioms = collect_indices(spans, rules.IDIOM)
    ignored = idioms | find_negated_indices(spans) | find_inactive_indices(tokens, spans, idioms)
    occurrences: Occurrences = defaultdict(list)
    for vocabulary in spans.keys() - MODIFIERS:
        occurrences[vocabulary] = sorted({start for start, _ in spans[vocabulary]} - ignored)
    if topic in rules.TOPIC_SUBJECTS:
        occurrences[rules.TOPIC_SUBJECTS[topic]] = list(range(len(tokens)))
    return occurrences


def is_in_window(indices: list[int], origin: int, window: range) -> bool:
    """Return whether any of the ascending indices is at an offset from origin within window."""
    position = bisect_left(indices, origin + window.start)
    return position < len(indices) and indices[position] < origin + window.stop


def is_rule_satisfied(rule: Rule, occurrences: Occurrences) -> bool:
    if any(group and not occurrences[group] for group in (rule.context, rule.subject)):
        return False
    indices = occurrences[rule.trigger]
    if rule.context:
        indices = [i for i in indices if is_in_window(occurrences[rule.context], i, rule.window)]
    for group in rule.unless:
        if occurrences[group]:
            indices = [i for i in indices if not is_in_window(occurrences[group], i, rules.NEAR)]
    return bool(indices)


def detect_hazard(topic: Topic, text: str) -> Hazard | None:
    """Return the hazard of highest priority that text describes, or None."""
    occurrences = find_occurrences(topic, text)
    for hazard in Hazard:
        if any(is_rule_satisfied(rule, occurrences) for rule in rules.RULES[hazard]):
            return hazard
    return None
