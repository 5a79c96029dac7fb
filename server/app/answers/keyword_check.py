"""Detects a hazard in a question's text by evaluating the table in keyword_rules.py."""

import re
import unicodedata
from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import NamedTuple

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
        (r"ll+", "y"),
        (r"z|c(?=[ei])", "s"),
        (r"qu?|c", "k"),
        (r"g(?=[ei])", "j"),
        (r"rrr+", "rr"),  # "rr" stays, because it distinguishes "perro" from "pero".
        (r"([^r])\1+", r"\1"),
        (r"[!?;\n]", "."),
        (r"[:()]", ","),
    ]
]
TOKEN_PATTERN = re.compile(r"[a-z]+|[.,]")
TERM_PATTERN = re.compile(r"[a-z*|]+|[.,]")
MAX_STEM_LENGTH = 12

# The ascending token indices at which each vocabulary group occurs.
Occurrences = dict[Vocabulary, list[int]]


class Match(NamedTuple):
    vocabulary: Vocabulary
    start: int
    end: int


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
            for term in split_words(" ".join(phrase.split()), TERM_PATTERN):
                edges = term.split("|")
                nodes = [n.children.setdefault(e, TrieNode()) for n in nodes for e in edges]
            for node in nodes:
                node.vocabularies.add(vocabulary)
    return root


def collect_edges(node: TrieNode) -> set[str]:
    return set(node.children).union(*map(collect_edges, node.children.values()))


def collect_vocabularies() -> set[Vocabulary]:
    vocabularies = set(rules.MODIFIERS)
    for hazard_rules in rules.RULES.values():
        for rule in hazard_rules:
            vocabularies.update([rule.trigger, rule.context, rule.subject, *rule.unless])
    return vocabularies - {""}


TRIE = build_trie(collect_vocabularies())
EDGES = collect_edges(TRIE)


def find_edges(token: str) -> list[str]:
    """Return the trie edges that token matches: the word itself and its stems."""
    stems = [token[:length] + "*" for length in range(3, min(len(token), MAX_STEM_LENGTH) + 1)]
    return [edge for edge in (token, *stems) if edge in EDGES]


def find_matches(tokens: list[str]) -> list[Match]:
    """Return every phrase in tokens, in one pass that advances all partial matches."""
    edges_by_token = {token: find_edges(token) for token in set(tokens)}
    matches = []
    partial_matches: list[tuple[int, TrieNode]] = []
    for index, token in enumerate(tokens):
        candidates = [*partial_matches, (index, TRIE)]
        partial_matches = []
        for edge in edges_by_token[token]:
            for start, node in candidates:
                if child := node.children.get(edge):
                    partial_matches.append((start, child))
                    for vocabulary in child.vocabularies:
                        matches.append(Match(vocabulary, start, index + 1))
    return matches


def find_ignored_indices(tokens: list[str], matches: list[Match]) -> set[int]:
    """Return the indices of tokens that are idiomatic, negated, past or hypothetical."""
    covered: dict[Vocabulary, set[int]] = {modifier: set() for modifier in rules.MODIFIERS}
    for vocabulary, start, end in matches:
        if vocabulary in covered:
            covered[vocabulary].update(range(start, end))
    ignored = covered[rules.IDIOM]
    past = covered[rules.PAST] - ignored

    for index in covered[rules.NEGATION] - ignored:
        last_index = index + 1
        while last_index in covered[rules.NEGATION_BRIDGE]:
            last_index += 1
        if last_index not in covered[rules.NEGATION]:
            ignored.update(range(index + 1, last_index + 1))
        else:
            ignored.update(range(index + 1, last_index))

    punctuation = {index for index, token in enumerate(tokens) if token in ".,"}
    clause_start = 0
    for clause_end in sorted({*punctuation, *covered[rules.CONJUNCTION], len(tokens)}):
        clause = range(clause_start, clause_end)
        if not covered[rules.RESOLVED].isdisjoint(clause):
            ignored.update(range(max(0, clause_start - rules.RESOLVED_SCOPE), clause_end))
        elif not covered[rules.HYPOTHETICAL].isdisjoint(clause) or (
            not past.isdisjoint(clause) and covered[rules.PRESENT].isdisjoint(clause)
        ):
            ignored.update(clause)
        clause_start = clause_end
    return ignored


def find_occurrences(topic: Topic, text: str) -> Occurrences:
    tokens = split_words(text, TOKEN_PATTERN)
    matches = find_matches(tokens)
    ignored_indices = find_ignored_indices(tokens, matches)
    occurrences: Occurrences = defaultdict(list)
    for vocabulary, start, _ in matches:
        if start not in ignored_indices:
            occurrences[vocabulary].append(start)
    for indices in occurrences.values():
        indices.sort()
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
