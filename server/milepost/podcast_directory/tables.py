"""The directory's tables. An import replaces them whole; nothing else writes to them."""

from sqlalchemy import Column, Index, Integer, Table, Text, text
from sqlalchemy.dialects.postgresql import TSVECTOR

from milepost.extensions import db

# Each tier has a partial index. A search reads the tiers in order and stops when it has enough
# rows, so a common word never visits the matches among millions of unpopular shows.
MAX_POPULAR_RANK = 60_000
POPULAR_TIERS = ("rank <= 5000", f"rank > 5000 AND rank <= {MAX_POPULAR_RANK}")
LONG_TAIL_TIERS = (f"rank > {MAX_POPULAR_RANK} AND rank <= 500000", "rank > 500000")

# Search relies on the rows being stored in rank order, so never update or cluster this table.
# rank is in no index, because the planner would scan that index instead of a tier's.
podcasts = Table(
    "directory_podcasts",
    db.metadata,
    Column("rank", Integer, nullable=False),
    Column("feed_url", Text, nullable=False),
    Column("title", Text, nullable=False),
    Column("author", Text, nullable=False),
    Column("artwork_url", Text),
    Column("title_key", Text(collation="C"), nullable=False),
    Column("terms", TSVECTOR, nullable=False),
    Index("ix_directory_podcasts_title_key", "title_key"),
    *(
        Index(
            f"ix_directory_podcasts_tier_{number}",
            "terms",
            postgresql_using="gin",
            postgresql_where=text(condition),
        )
        for number, condition in enumerate(POPULAR_TIERS + LONG_TAIL_TIERS, start=1)
    ),
)

# Every indexed term, and the prefixes that are common or occur in a popular show.
prefixes = Table(
    "directory_prefixes",
    db.metadata,
    Column("prefix", Text(collation="C"), nullable=False),
    Column("match_count", Integer, nullable=False),
    Index("ix_directory_prefixes_prefix", "prefix", postgresql_include=["match_count"]),
)
