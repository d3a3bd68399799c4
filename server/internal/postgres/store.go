// Package postgres stores events, straits and their revisions in PostgreSQL.
package postgres

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

const defaultConnectTimeout = 5 * time.Second

// Advisory lock keys. PostgreSQL scopes them to one database.
const (
	writeLockKey  = 1
	importLockKey = 2
)

// Store is a connection pool with the server's queries.
type Store struct {
	pool *pgxpool.Pool
}

// querier is a pool or a transaction.
type querier interface {
	Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error)
}

// Open creates a Store for databaseURL. Connections are made on first use.
func Open(ctx context.Context, databaseURL string) (*Store, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	if config.ConnConfig.ConnectTimeout == 0 {
		config.ConnConfig.ConnectTimeout = defaultConnectTimeout
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("open database: %w", err)
	}
	return &Store{pool: pool}, nil
}

// Close closes all connections.
func (s *Store) Close() {
	s.pool.Close()
}

// runWrite calls write in a transaction that excludes all other writers.
func (s *Store) runWrite(ctx context.Context, write func(tx pgx.Tx) error) error {
	return pgx.BeginTxFunc(ctx, s.pool, pgx.TxOptions{IsoLevel: pgx.ReadCommitted}, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock($1)`, writeLockKey); err != nil {
			return err
		}
		return write(tx)
	})
}

// runRead calls read in a transaction whose queries all see the same committed state.
func (s *Store) runRead(ctx context.Context, read func(tx pgx.Tx) error) error {
	return pgx.BeginTxFunc(ctx, s.pool, pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}, read)
}

func queryRows[T any](ctx context.Context, db querier, scanRow pgx.RowToFunc[T], sql string, arguments ...any) ([]T, error) {
	rows, err := db.Query(ctx, sql, arguments...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, scanRow)
}

// wrapError names the failed operation, and the remedy when the schema is missing. It returns nil for a nil err.
func wrapError(operation string, err error) error {
	if err == nil {
		return nil
	}
	if pgError, found := errors.AsType[*pgconn.PgError](err); found && pgError.Code == pgerrcode.UndefinedTable {
		return fmt.Errorf(`%s: the database has no schema, run "groundtrack migrate": %w`, operation, err)
	}
	return fmt.Errorf("%s: %w", operation, err)
}
